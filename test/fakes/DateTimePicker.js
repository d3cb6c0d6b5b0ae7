import { createElement, useState } from 'react';

/** Choose a value with `fireEvent(screen.getByTestId('date-time-picker'), 'change', date)`. */
export function FakeDateTimePicker({ mode, value, maximumDate, onConfirm, renderDialog }) {
  const [pendingValue, setPendingValue] = useState(value);

  return renderDialog({
    // A host element, so that tests in plain Node can load the fakes without react-native.
    picker: createElement('DateTimePicker', {
      testID: 'date-time-picker',
      mode,
      value: pendingValue,
      maximumDate,
      onChange: setPendingValue,
    }),
    confirm: () => onConfirm(pendingValue),
  });
}
