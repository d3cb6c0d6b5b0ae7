import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';

import { MenuSheet } from '../../../components/MenuSheet';
import { getEntryTitle } from '../../../domain/journalEntry';
import { getStarActionLabel } from './useEntryActions';

/** The long-press menu of a row. `actions` comes from `useEntryActions`. */
export function EntryRowMenu({ entry, actions }) {
  const items = [
    {
      icon: Star,
      accent: 'orange',
      label: getStarActionLabel(entry.isStarred),
      onPress: () => actions.toggleStar(entry.id),
    },
    {
      icon: Trash,
      label: 'Delete entry',
      isDestructive: true,
      onPress: () => actions.requestDeletion(entry.id),
    },
  ];
  return <MenuSheet title={getEntryTitle(entry)} items={items} onClose={actions.closeMenu} />;
}
