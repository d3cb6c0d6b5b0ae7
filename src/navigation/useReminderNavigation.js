import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsLocked } from '../hooks/useIsLocked';
import { useServices } from '../hooks/useServices';
import { ROUTES } from './routes';

const EDITOR_ROUTE_NAMES = [ROUTES.entryEditor, ROUTES.guidedJournal];

// An open editor stays on top. From a Journal pushed above it, the same entry could be opened in
// a second editor, whose changes the first would overwrite.
function openJournal(navigation) {
  const { routes } = navigation.getRootState();
  const isEditing = routes.some(({ name }) => EDITOR_ROUTE_NAMES.includes(name));
  if (!isEditing) navigation.navigate(ROUTES.journal);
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
