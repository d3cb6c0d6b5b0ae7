import { createAppStateService } from '../../src/services/appState';
import { createClockService } from '../../src/services/clock';
import { createCryptoService } from '../../src/services/crypto';
import { createLinksService } from '../../src/services/links';
import { createSystemUiService } from '../../src/services/systemUi';
import { createViewCaptureService } from '../../src/services/viewCapture';
import { createBackupFilesStub } from './backupFiles';
import { DateTimePickerStub } from './DateTimePicker';
import { createLocaleStub } from './locale';
import { createNetworkStub } from './network';
import { createPhotoLibraryStub } from './photoLibrary';
import { createSharingStub } from './sharing';
import { createSketchStoreStub } from './sketchStore';
import { createStorageStub } from './storage';

async function doNothing() {}

/** Every service except `chat`. A device adapter is reused where its library supports browsers. */
export function createBrowserServices() {
  return {
    appState: createAppStateService(),
    authentication: { canAuthenticate: async () => true, authenticate: async () => 'success' },
    backupFiles: createBackupFilesStub(),
    clock: createClockService(),
    crypto: createCryptoService(),
    DateTimePicker: DateTimePickerStub,
    haptics: { play: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    links: { ...createLinksService(), openSystemSettings: doNothing },
    locale: createLocaleStub(),
    network: createNetworkStub(),
    photoLibrary: createPhotoLibraryStub(),
    reminders: {
      requestPermission: async () => true,
      hasPermission: async () => true,
      schedule: doNothing,
      cancel: doNothing,
      subscribeToOpen: () => () => {},
    },
    screenPrivacy: { enable: doNothing },
    sharing: createSharingStub(),
    sketchStore: createSketchStoreStub(),
    storage: createStorageStub(),
    // react-native-web has no Appearance.setColorScheme.
    systemUi: { ...createSystemUiService(), setAppearance: doNothing },
    viewCapture: createViewCaptureService(),
  };
}
