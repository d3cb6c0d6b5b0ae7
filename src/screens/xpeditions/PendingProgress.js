import { LoadErrorState, LoadingState } from '../../components/LoadStates';
import { ScrollBody } from '../../components/ScrollBody';
import { useStores } from '../../hooks/useStores';

/** Replaces a screen's body while `status` is not 'ready': unread progress would look unstarted. */
export function PendingProgress({ status }) {
  const { xpeditions } = useStores();
  if (status === 'loading') return <LoadingState label="Loading your progress" />;
  return (
    <ScrollBody>
      <LoadErrorState title="Your progress couldn’t be loaded" onRetry={xpeditions.load} />
    </ScrollBody>
  );
}
