import { useState } from 'react';

import { LoadingState } from '../../components/LoadStates';
import { Screen } from '../../components/Screen';
import { getXpedition } from '../../data/content';
import { useXpeditionProgress } from '../../hooks/useXpeditionProgress';
import { XpeditionCompletion } from './XpeditionCompletion';
import { XpeditionSteps } from './XpeditionSteps';

/** Shows the completion only when the last item is finished while this component is mounted. */
function XpeditionDetail({ xpedition, progress, isLoaded }) {
  const [hasSeenCompletion, setHasSeenCompletion] = useState(progress.isCompleted);
  const wasRestarted = hasSeenCompletion && !progress.isCompleted;
  if (wasRestarted) setHasSeenCompletion(false);

  if (progress.isCompleted && !hasSeenCompletion) {
    return (
      <XpeditionCompletion xpedition={xpedition} onReview={() => setHasSeenCompletion(true)} />
    );
  }
  return (
    <XpeditionSteps
      xpedition={xpedition}
      progress={progress}
      // After a failed read, a restart would clear stored progress that the user cannot see.
      canRestart={isLoaded && progress.isStarted}
    />
  );
}

export function XpeditionDetailScreen({ route }) {
  const { status, getProgress } = useXpeditionProgress();
  const xpedition = getXpedition(route.params.xpeditionId);
  if (status === 'loading') {
    return (
      <Screen>
        <LoadingState label="Loading your progress" />
      </Screen>
    );
  }
  return (
    <XpeditionDetail
      // A completion that a retried read reveals is not a new one.
      key={status}
      xpedition={xpedition}
      progress={getProgress(xpedition)}
      isLoaded={status === 'ready'}
    />
  );
}
