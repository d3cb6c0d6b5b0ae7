import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import { IconButton } from './IconButton';
import { MenuSheet } from './MenuSheet';

/** A header button that opens a `MenuSheet`. */
export function MenuButton({ title, items, variant = 'header' }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More options"
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
