import { useNavigation, usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useConfirm } from '../components/ConfirmProvider';
import { createAutosave } from '../stores/createAutosave';
import { useAppStateChange } from './useAppStateChange';

const UNSAVED_CONFIRMATION = {
  icon: CircleAlert,
  title: 'This isn’t saved yet',
  message:
    'Your phone may be out of space. If you leave now, your latest changes only last until Tarn closes.',
  confirmLabel: 'Leave anyway',
  cancelLabel: 'Stay',
  isDestructive: true,
};

/**
 * Autosaves a screen's draft: on a timer, on backgrounding, and before the screen closes. Closing
 * after a failed save asks first. Returns `{ status, schedule, flush, cancel }` as described by
 * `createAutosave`. The `saveDraft` of the first render is used throughout.
 */
export function useAutosave(saveDraft, { isStored }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [autosave] = useState(() => createAutosave(saveDraft, isStored ? 'saved' : 'idle'));
  const status = useStore(autosave, (state) => state.status);
  const isLeavingRef = useRef(false);

  useAppStateChange(autosave.flush);
  useEffect(() => () => void autosave.flush(), [autosave]);

  usePreventRemove(status === 'saving' || status === 'failed', async ({ data }) => {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    const canLeave = (await autosave.flush()) || (await confirm(UNSAVED_CONFIRMATION));
    isLeavingRef.current = false;
    if (canLeave) navigation.dispatch(data.action);
  });

  return { status, schedule: autosave.schedule, flush: autosave.flush, cancel: autosave.cancel };
}
