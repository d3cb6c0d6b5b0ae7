import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { ConfirmProvider } from '../components/ConfirmProvider';
import { OverlayProvider } from '../components/Overlay';
import { ToastProvider } from '../components/ToastProvider';
import { useTheme } from '../theme/ThemeProvider';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator();

/**
 * A navigation container with its own dialogs, sheets and toasts. It starts on `rootComponent`,
 * named `rootName`, and can open `routeNames`.
 */
export function StackNavigator({ rootName, rootComponent, routeNames, ...containerProps }) {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  const screenOptions = { headerShown: false, animation: isMotionReduced ? 'fade' : 'default' };
  return (
    <OverlayProvider>
      <ConfirmProvider>
        <ToastProvider>
          <NavigationContainer theme={theme} {...containerProps}>
            <Stack.Navigator screenOptions={screenOptions}>
              <Stack.Screen name={rootName} component={rootComponent} />
              {routeNames.map((name) => (
                <Stack.Screen key={name} name={name} {...SCREENS[name]} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </ToastProvider>
      </ConfirmProvider>
    </OverlayProvider>
  );
}
