import { useCallback, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppStateChange } from './src/hooks/useAppStateChange';
import { useLaunch } from './src/hooks/useLaunch';
import { RestartContext } from './src/hooks/useRestartApp';
import { ServicesContext, useServices } from './src/hooks/useServices';
import { useSetting } from './src/hooks/useSetting';
import { StoresContext, useStores } from './src/hooks/useStores';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createStores } from './src/stores';
import { ThemeProvider, useTheme } from './src/theme/ThemeProvider';

/** Applies the theme to what the system draws: pickers, the keyboard and the root view. */
function SystemAppearance({ appearance }) {
  const { systemUi } = useServices();
  const { colors } = useTheme();
  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [appearance, systemUi]);
  useEffect(() => {
    systemUi.setBackgroundColor(colors.background);
  }, [colors, systemUi]);
  return null;
}

function AppContent() {
  const { lock } = useStores();
  const isReady = useLaunch();
  const [appearance] = useSetting('appearance');
  // Outside the error boundary, so that leaving the app from the error screen also locks it.
  useAppStateChange(lock.handleAppStateChange);
  if (!isReady) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <SystemAppearance appearance={appearance} />
      <RootNavigator />
    </ThemeProvider>
  );
}

export default function App({ services }) {
  const [stores, setStores] = useState(() => createStores(services));
  // New stores are unloaded, so `AppContent` unmounts every screen until they are ready.
  const restartApp = useCallback(() => setStores(createStores(services)), [services]);
  useEffect(() => {
    services.screenPrivacy.enable();
  }, [services.screenPrivacy]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              <RestartContext value={restartApp}>
                <AppContent />
              </RestartContext>
            </StoresContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
