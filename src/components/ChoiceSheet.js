import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { MenuSheet } from './MenuSheet';

/** A single-choice sheet. `options` is an array of `{ value, label }`. */
export function ChoiceSheet({ title, options, value, onChange, onClose }) {
  const items = options.map((option) => ({
    label: option.label,
    role: 'radio',
    'aria-checked': option.value === value,
    trailing: option.value === value && <Icon icon={Check} color="blue" />,
    onPress: () => onChange(option.value),
  }));
  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
