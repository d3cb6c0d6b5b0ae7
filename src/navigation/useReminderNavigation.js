import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsLocked } from '../hooks/useIsLocked';
import { useServices } from '../hooks/useServices';
import { ROUTES } from './routes';

// These screens write entries. From a Journal pushed above one, the user could open the same
// entry in an editor, and one writer would overwrite the other's changes.
const ENTRY_WRITER_ROUTE_NAMES = [ROUTES.entryEditor, ROUTES.guidedJournal, ROUTES.restore];

function openJournal(navigation) {
  const { routes } = navigation.getRootState();
  const hasOpenWriter = routes.some(({ name }) => ENTRY_WRITER_ROUTE_NAMES.includes(name));
  if (!hasOpenWriter) navigation.navigate(ROUTES.journal);
}

/** Opens the Journal when the reminder is tapped. Returns props for the `NavigationContainer`. */
export function useReminderNavigation() {
  const { reminders } = useServices();
  const navigation = useNavigationContainerRef();
  const isLocked = useIsLocked();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // A tap without a subscriber is reported to the next one, so it waits for the unlock.
    if (!isReady || isLocked) return undefined;
    return reminders.subscribeToOpen(() => openJournal(navigation));
  }, [isLocked, isReady, navigation, reminders]);

  return { ref: navigation, onReady: () => setIsReady(true) };
}
