import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

// Uses the imperative API, because the library's component resets the open dialog to `value`
// whenever a callback prop changes identity.
function AndroidDateTimePicker({ mode, value, maximumDate, onConfirm, onCancel }) {
  const handleValueChange = useEffectEvent((event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosDateTimePicker({ mode, value, maximumDate, colorScheme, onConfirm, renderDialog }) {
  const [pendingValue, setPendingValue] = useState(value);

  return renderDialog({
    picker: (
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        value={pendingValue}
        maximumDate={maximumDate}
        themeVariant={colorScheme}
        onValueChange={(event, date) => setPendingValue(date)}
      />
    ),
    confirm: () => onConfirm(pendingValue),
  });
}

/**
 * Open while mounted; `mode` is 'date' or 'time'. Android shows the system dialog. iOS has none, so
 * the caller supplies one through `renderDialog({ picker, confirm })`.
 */
export const DateTimePicker = Platform.select({
  android: AndroidDateTimePicker,
  ios: IosDateTimePicker,
});
