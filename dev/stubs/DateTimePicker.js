import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

const INPUT_BY_MODE = {
  date: { label: 'Date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Time', pattern: 'HH:mm' },
};

export function DateTimePickerStub({
  mode,
  value,
  maximumDate,
  colorScheme,
  onConfirm,
  renderDialog,
}) {
  const [pendingValue, setPendingValue] = useState(value);
  const { label, pattern } = INPUT_BY_MODE[mode];

  function handleChange({ target }) {
    if (target.validity.valid) {
      setPendingValue(parse(target.value, pattern, value));
    }
  }

  return renderDialog({
    picker: (
      <input
        type={mode}
        required
        aria-label={label}
        data-testid="date-time-picker"
        defaultValue={format(value, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={handleChange}
        style={{ ...inputStyle, colorScheme }}
      />
    ),
    confirm: () => onConfirm(pendingValue),
  });
}

const inputStyle = {
  padding: 12,
  border: '1px solid GrayText',
  borderRadius: 12,
  background: 'transparent',
  font: '17px system-ui',
};
