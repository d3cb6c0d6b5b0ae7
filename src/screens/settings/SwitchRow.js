import { Switch } from 'react-native';

import { GroupRow } from '../../components/RowGroup';
import { useTheme } from '../../theme/ThemeProvider';

export function SwitchRow({ label, value, onChange, disabled, ...props }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={label}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      trackColor={{ false: colors.outline, true: colors.primary }}
    />
  );
  return <GroupRow label={label} trailing={control} {...props} />;
}
