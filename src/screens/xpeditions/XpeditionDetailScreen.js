import { useState } from 'react';

import { Screen } from '../../components/Screen';
import { getXpedition } from '../../data/content';
import { useXpeditionProgress } from '../../hooks/useXpeditionProgress';
import { PendingProgress } from './PendingProgress';
import { XpeditionCompletion } from './XpeditionCompletion';
import { XpeditionSteps } from './XpeditionSteps';

/** Shows the completion only when the last item is finished while this component is mounted. */
function XpeditionDetail({ xpedition, progress }) {
  const [hasSeenCompletion, setHasSeenCompletion] = useState(progress.isCompleted);
  const wasRestarted = hasSeenCompletion && !progress.isCompleted;
  if (wasRestarted) setHasSeenCompletion(false);

  if (progress.isCompleted && !hasSeenCompletion) {
    return (
      <XpeditionCompletion xpedition={xpedition} onReview={() => setHasSeenCompletion(true)} />
    );
  }
  return <XpeditionSteps xpedition={xpedition} progress={progress} />;
}

export function XpeditionDetailScreen({ route }) {
  const { status, getProgress } = useXpeditionProgress();
  const xpedition = getXpedition(route.params.xpeditionId);
  if (status !== 'ready') {
    return (
      <Screen title="Xpedition">
        <PendingProgress status={status} />
      </Screen>
    );
  }
  return <XpeditionDetail xpedition={xpedition} progress={getProgress(xpedition)} />;
}
