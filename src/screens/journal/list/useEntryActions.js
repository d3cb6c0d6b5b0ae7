import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useStores } from '../../../hooks/useStores';
import { getEntryRoute } from '../../../navigation/contentRoute';
import { useDeleteEntry } from '../useDeleteEntry';

/**
 * Returns `actions`, which take an entry id and keep their identity so that rows stay memoised,
 * and the `menuEntry` whose menu is open, or null.
 */
export function useEntryActions() {
  const navigation = useNavigation();
  const { journal } = useStores();
  const [menuEntry, setMenuEntry] = useState(null);
  const { confirmDeletion, deleteEntry } = useDeleteEntry();

  const actions = useMemo(
    () => ({
      openEntry(id) {
        const { name, params } = getEntryRoute(journal.getRecord(id));
        navigation.navigate(name, params);
      },
      openMenu: (id) => setMenuEntry(journal.getRecord(id)),
      closeMenu: () => setMenuEntry(null),
      toggleStar(id) {
        const entry = journal.getRecord(id);
        journal.save({ ...entry, isStarred: !entry.isStarred });
      },
      async requestDeletion(id) {
        const entry = journal.getRecord(id);
        if (await confirmDeletion()) deleteEntry(entry);
      },
    }),
    [journal, navigation, confirmDeletion, deleteEntry],
  );

  return { actions, menuEntry };
}
