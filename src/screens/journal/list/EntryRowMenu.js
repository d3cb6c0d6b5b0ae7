import { MenuSheet } from '../../../components/MenuSheet';
import { getEntryTitle } from '../../../domain/journalEntry';
import { DELETE_ITEM, getStarItem } from '../menuItems';

/** The long-press menu of a row. `actions` comes from `useEntryActions`. */
export function EntryRowMenu({ entry, actions }) {
  const items = [
    { ...getStarItem(entry.isStarred), onPress: () => actions.toggleStar(entry.id) },
    { ...DELETE_ITEM, onPress: () => actions.requestDeletion(entry.id) },
  ];
  return <MenuSheet title={getEntryTitle(entry)} items={items} onClose={actions.closeMenu} />;
}
