import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { isLockOn } from '../../stores/lockStore';
import { SwitchRow } from './SwitchRow';

/** Checks again on each return to the app, since the user may have just set a passcode. */
function useCanAuthenticate() {
  const { authentication } = useServices();
  const isAppActive = useIsAppActive();
  const [canAuthenticate, setCanAuthenticate] = useState(true);
  useEffect(() => {
    if (!isAppActive) return;
    authentication.canAuthenticate().then(setCanAuthenticate, () => setCanAuthenticate(true));
  }, [authentication, isAppActive]);
  return canAuthenticate;
}

function getCaption(canAuthenticate, hasSettings) {
  if (!canAuthenticate) return 'Set a passcode on your phone first, so Tarn can check it’s you.';
  if (!hasSettings) return 'Stays on until your settings can be read.';
  return 'Face, fingerprint or passcode';
}

export function LockRow() {
  const { lock, settings } = useStores();
  const isOn = useStore(settings, isLockOn);
  const hasSettings = useStore(settings, ({ status }) => status === 'ready');
  const canAuthenticate = useCanAuthenticate();
  return (
    <SwitchRow
      icon={Lock}
      label="Lock Tarn"
      caption={getCaption(canAuthenticate, hasSettings)}
      value={isOn && canAuthenticate}
      isDisabled={!canAuthenticate || !hasSettings}
      onValueChange={(shouldLock) => (shouldLock ? lock.enable() : lock.disable())}
    />
  );
}
