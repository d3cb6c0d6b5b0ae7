import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadErrorState, LoadingState } from '../../../components/LoadStates';
import { ScrollBody } from '../../../components/ScrollBody';
import { ROUTES } from '../../../navigation/routes';
import { LoadNotices } from './LoadNotices';

const EMPTY_JOURNAL = {
  illustration: 'journal',
  title: 'No entries yet — pick a prompt.',
  message: 'Whatever you write stays on this phone.',
};

const UNREADABLE_JOURNAL = {
  illustration: 'error',
  title: 'You can still write',
  message: 'A new entry won’t change the ones that can’t be opened.',
};

/** The Journal with no entry to show: still loading, failed to load, unreadable or empty. */
export function NoEntriesView({ journal, onWrite }) {
  const navigation = useNavigation();
  const { loadStatus, corruptCount, newerFormatCount, retryLoad } = journal;
  const hasUnreadableEntries = corruptCount + newerFormatCount > 0;
  return (
    <ScrollBody>
      {loadStatus === 'loading' && <LoadingState label="Loading your entries" />}
      {loadStatus === 'failed' && (
        <LoadErrorState title="Your entries couldn’t be loaded" onRetry={retryLoad} />
      )}
      {loadStatus === 'complete' && (
        <>
          <LoadNotices journal={journal} />
          <EmptyState {...(hasUnreadableEntries ? UNREADABLE_JOURNAL : EMPTY_JOURNAL)}>
            <Button label="Pick a prompt" onPress={() => onWrite()} />
            <Button
              label="Free write"
              variant="text"
              onPress={() => navigation.navigate(ROUTES.entryEditor)}
            />
          </EmptyState>
        </>
      )}
    </ScrollBody>
  );
}
