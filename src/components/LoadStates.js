import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { formatCount } from '../domain/formatting';
import { useTheme } from '../theme/ThemeProvider';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

export function LoadingState({ label }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

export function LoadErrorState({ title, onRetry }) {
  return (
    <EmptyState
      illustration="error"
      title={title}
      message="Nothing has been changed or deleted. Try again, or restart your phone if it keeps happening."
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

/** Reports the stored records that a record store could not read. Renders nothing for none. */
export function UnreadableNotice({ corruptCount, newerFormatCount, singular, plural }) {
  const describeCount = (count) => formatCount(count, singular, plural);
  const sentences = [
    corruptCount > 0 && `${describeCount(corruptCount)} couldn’t be read.`,
    newerFormatCount > 0 &&
      `Update Tarn to open ${describeCount(newerFormatCount)} saved by a newer version.`,
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return (
    <Notice
      icon={TriangleAlert}
      accent="orange"
      message={`${sentences.join(' ')} Nothing has been deleted.`}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, paddingVertical: 32 },
});
