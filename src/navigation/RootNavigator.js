import { useStore } from 'zustand';

import { useStores } from '../hooks/useStores';
import { IntroductionScreen } from '../screens/introduction/IntroductionScreen';
import { PrivacyCover } from '../screens/lock/PrivacyCover';
import { ErrorBoundary } from './ErrorBoundary';
import { LockGate } from './LockGate';
import { MainNavigator } from './MainNavigator';
import { RestrictedNavigator } from './RestrictedNavigator';

export function RootNavigator() {
  const { settings } = useStores();
  // Unreadable settings are not a first run.
  const isFirstRun = useStore(
    settings,
    ({ value, problem }) => !value.hasSeenIntroduction && problem === null,
  );
  return (
    <>
      <ErrorBoundary>
        {isFirstRun ? (
          <RestrictedNavigator name="Introduction" component={IntroductionScreen} />
        ) : (
          <LockGate>
            <MainNavigator />
          </LockGate>
        )}
      </ErrorBoundary>
      <PrivacyCover />
    </>
  );
}
