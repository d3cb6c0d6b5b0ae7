import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'tarn';

/** Neither method rejects: Android fails both without a current activity, which is harmless. */
export function createKeepAwakeService() {
  return {
    activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {}),
    deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {}),
  };
}
