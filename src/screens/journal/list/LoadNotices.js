import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { UnreadableNotice } from '../../../components/LoadStates';
import { Notice } from '../../../components/Notice';

/** Reports the entries that are missing from `journal`, the result of `useJournalEntries`. */
export function LoadNotices({ journal }) {
  return (
    <>
      {journal.loadStatus === 'failed' && (
        <Notice
          icon={TriangleAlert}
          accent="orange"
          message="Some of your entries couldn’t be loaded, so they’re missing here. Nothing has been deleted."
          actions={[{ label: 'Retry', onPress: journal.retryLoad }]}
        />
      )}
      <UnreadableNotice
        corruptCount={journal.corruptCount}
        newerFormatCount={journal.newerFormatCount}
        singular="entry"
        plural="entries"
      />
    </>
  );
}
