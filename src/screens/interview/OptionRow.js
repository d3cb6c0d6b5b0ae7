import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

const ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

/** `role` is 'radio' or 'checkbox'. */
export function OptionRow({ role, label, isSelected, onPress }) {
  const { colors } = useTheme();
  const selectedStyle = { borderColor: colors.primary, backgroundColor: colors.blueTint };
  return (
    <Card
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && selectedStyle]}
    >
      <Icon
        icon={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        size={24}
        color={isSelected ? 'primary' : 'outline'}
      />
      <Text variant="control" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  label: { flex: 1 },
});
