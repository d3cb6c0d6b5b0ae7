import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { SPACING } from '../theme/layout';
import { SpotIllustration } from './illustrations/SpotIllustration';
import { Text } from './Text';

/**
 * A picture, a title, a message and optional buttons (`children`), centred in a scrolling parent.
 * `illustration` is a `SpotIllustration` name.
 */
export function EmptyState({ illustration, title, message, isCompact = false, children }) {
  const isShortWindow = useIsShortWindow();
  const size = isCompact || isShortWindow ? 128 : 208;
  return (
    <View style={styles.container}>
      <SpotIllustration name={illustration} size={size} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.card,
  },
  title: { marginTop: 22, maxWidth: '100%' },
  message: { marginTop: 8, maxWidth: '100%' },
  actions: { marginTop: 22, gap: 6, maxWidth: '100%' },
});
