export const FAILURE_LABELS = {
  storageFull: 'Storage full',
  readFailure: 'Storage unreadable',
  offline: 'Offline',
  permissionDenied: 'Permission denied',
};

/** Wraps `services` so that `setFailure(name, isEnabled)` can switch on each `FAILURE_LABELS` key. */
export function addFailureSwitches(services) {
  const { storage, sketchStore, network, reminders, photoLibrary } = services;
  const enabledFailures = new Set();
  const networkNotifiers = new Set();

  function withFailure(name, call, failedCall) {
    return (...values) => (enabledFailures.has(name) ? failedCall() : call(...values));
  }

  const rejectWith = (message) => () => Promise.reject(new Error(message));
  const wrapWrite = (call) =>
    withFailure('storageFull', call, rejectWith('database or disk is full'));
  const wrapRead = (call) => withFailure('readFailure', call, rejectWith('disk I/O error'));
  const wrapPermission = (call, result) =>
    withFailure('permissionDenied', call, async () => result);

  function subscribeToNetwork(listener) {
    let isOnline = true;
    const notifyListener = () => listener(isOnline && !enabledFailures.has('offline'));
    networkNotifiers.add(notifyListener);
    const unsubscribe = network.subscribe((nextIsOnline) => {
      isOnline = nextIsOnline;
      notifyListener();
    });
    return () => {
      networkNotifiers.delete(notifyListener);
      unsubscribe();
    };
  }

  return {
    services: {
      ...services,
      storage: {
        ...storage,
        getAllKeys: wrapRead(storage.getAllKeys),
        getItem: wrapRead(storage.getItem),
        multiGet: wrapRead(storage.multiGet),
        setItem: wrapWrite(storage.setItem),
        multiSet: wrapWrite(storage.multiSet),
      },
      sketchStore: { ...sketchStore, save: wrapWrite(sketchStore.save) },
      network: { subscribe: subscribeToNetwork },
      reminders: {
        ...reminders,
        requestPermission: wrapPermission(reminders.requestPermission, false),
        hasPermission: wrapPermission(reminders.hasPermission, false),
      },
      photoLibrary: { saveImage: wrapPermission(photoLibrary.saveImage, 'denied') },
    },
    isFailureEnabled: (name) => enabledFailures.has(name),
    setFailure(name, isEnabled) {
      if (isEnabled) enabledFailures.add(name);
      else enabledFailures.delete(name);
      networkNotifiers.forEach((notifyListener) => notifyListener());
    },
  };
}
