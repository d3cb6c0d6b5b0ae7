import { createFakeAppState } from './appState';
import { createFakeAuthentication } from './authentication';
import { createFakeBackupFiles } from './backupFiles';
import { createFakeChat } from './chat';
import { createFakeClock } from './clock';
import { createFakeCrypto } from './crypto';
import { FakeDateTimePicker } from './DateTimePicker';
import { createFakeHaptics } from './haptics';
import { createFakeKeepAwake } from './keepAwake';
import { createFakeLinks } from './links';
import { createFakeLocale } from './locale';
import { createFakeNetwork } from './network';
import { createFakePhotoLibrary } from './photoLibrary';
import { createFakeReminders } from './reminders';
import { createFakeScreenPrivacy } from './screenPrivacy';
import { createFakeSharing } from './sharing';
import { createFakeSketchStore } from './sketchStore';
import { createFakeStorage } from './storage';
import { createFakeSystemUi } from './systemUi';
import { createFakeViewCapture } from './viewCapture';

export { READ_METHODS, WRITE_METHODS } from './storage';

export function createFakeServices(overrides = {}) {
  return {
    appState: createFakeAppState(),
    authentication: createFakeAuthentication(),
    backupFiles: createFakeBackupFiles(),
    chat: createFakeChat(),
    clock: createFakeClock(),
    crypto: createFakeCrypto(),
    DateTimePicker: FakeDateTimePicker,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    network: createFakeNetwork(),
    photoLibrary: createFakePhotoLibrary(),
    reminders: createFakeReminders(),
    screenPrivacy: createFakeScreenPrivacy(),
    sharing: createFakeSharing(),
    sketchStore: createFakeSketchStore(),
    storage: createFakeStorage(),
    systemUi: createFakeSystemUi(),
    viewCapture: createFakeViewCapture(),
    ...overrides,
  };
}
