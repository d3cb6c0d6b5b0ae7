import { useAppStateChange } from '../hooks/useAppStateChange';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme/ThemeProvider';
import { Dialog } from './Dialog';

/** The platform's date or time picker, open while mounted. `mode` is 'date' or 'time'. */
export function DateTimeDialog({ title, onCancel, ...pickerProps }) {
  const { DateTimePicker } = useServices();
  const { isDark } = useTheme();

  // Android's picker is a native dialog, which would stay above the lock screen.
  useAppStateChange((state) => {
    if (state === 'background') onCancel();
  });

  function renderDialog({ picker, confirm }) {
    const actions = [
      { label: 'Save', onPress: confirm },
      { label: 'Cancel', variant: 'text', onPress: onCancel },
    ];
    return (
      <Dialog title={title} actions={actions} onClose={onCancel}>
        {picker}
      </Dialog>
    );
  }

  return (
    <DateTimePicker
      colorScheme={isDark ? 'dark' : 'light'}
      onCancel={onCancel}
      renderDialog={renderDialog}
      {...pickerProps}
    />
  );
}
