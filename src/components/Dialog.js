import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Overlay } from './Overlay';
import { Text } from './Text';

/**
 * A centred dialog, open while mounted. `actions` is an array of `Button` props. The scrim and
 * Android's back button call `onClose`.
 */
export function Dialog({ icon, accent, title, message, actions, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {icon && <IconBadge icon={icon} accent={accent} size={52} />}
            <Text role="heading" variant="title" align="center" style={styles.fullWidth}>
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" align="center" style={styles.fullWidth}>
                {message}
              </Text>
            ) : null}
            {children}
            <View style={[styles.fullWidth, styles.actions]}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  dialog: { width: '100%', maxWidth: 360, flexShrink: 1, borderRadius: RADII.input },
  content: { alignItems: 'center', gap: 10, padding: 24, paddingBottom: 14 },
  fullWidth: { alignSelf: 'stretch' },
  actions: { gap: 4, marginTop: 10 },
});
