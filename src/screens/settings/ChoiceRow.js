import { useState } from 'react';

import { ChoiceSheet } from '../../components/ChoiceSheet';
import { LinkRow } from './LinkRow';

/** A row that shows the label of `value` and opens `options` in a sheet titled `sheetTitle`. */
export function ChoiceRow({ sheetTitle, options, value, onChange, ...props }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <LinkRow caption={selectedOption.label} onPress={() => setIsOpen(true)} {...props} />
      {isOpen && (
        <ChoiceSheet
          title={sheetTitle}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
