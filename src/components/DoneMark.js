import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';

/** A decorative tick; the accessibility label of its row must state the same status. */
export function DoneMark() {
  const { colors } = useTheme();
  return (
    <View style={[styles.mark, { backgroundColor: colors.green }]}>
      <Icon icon={Check} size={17} color="surface" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
