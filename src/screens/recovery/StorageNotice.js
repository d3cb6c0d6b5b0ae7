import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/layout';

// In order of priority.
const NOTICES = [
  {
    problem: 'writeFailed',
    message: 'Your latest changes aren’t saved yet. Your phone may be out of space.',
    actionLabel: 'Retry saving',
  },
  {
    problem: 'readFailed',
    message: 'Some of your saved data couldn’t be loaded. Nothing has been deleted.',
    actionLabel: 'Retry loading',
  },
  {
    problem: 'corrupt',
    message:
      'Some settings or progress couldn’t be read and were reset. Your journal is untouched.',
    actionLabel: 'OK',
  },
  {
    problem: 'newerFormat',
    message:
      'Some data was saved by a newer Tarn. Update the app to see it and save changes to it.',
  },
];

/** Reports failed writes and unreadable bounded values of any store. */
export function StorageNotice() {
  const { persistence } = useStores();
  const hasFailedWrite = useStore(persistence.writeStatus, (state) => state.failedKeys.length > 0);
  const problems = Object.values(useStore(persistence.readProblems)).map(({ problem }) => problem);
  if (hasFailedWrite) problems.push('writeFailed');

  const notice = NOTICES.find(({ problem }) => problems.includes(problem));
  if (!notice) return null;
  const action = { label: notice.actionLabel, onPress: persistence.retryFailures };
  return (
    <Notice
      icon={TriangleAlert}
      accent="danger"
      message={notice.message}
      actions={notice.actionLabel ? [action] : []}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.gutter, borderRadius: 0 },
});
