import { createAppStateService } from './appState';
import { createAuthenticationService } from './authentication';
import { createBackupFilesService } from './backupFiles';
import { createChatService, readChatConfig } from './chat';
import { createClockService } from './clock';
import { createCryptoService } from './crypto';
import { DateTimePicker } from './DateTimePicker';
import { createHapticsService } from './haptics';
import { createKeepAwakeService } from './keepAwake';
import { createLinksService } from './links';
import { createLocaleService } from './locale';
import { createNetworkService } from './network';
import { createPhotoLibraryService } from './photoLibrary';
import { createRemindersService } from './reminders';
import { createScreenPrivacyService } from './screenPrivacy';
import { createSharingService } from './sharing';
import { createSketchStore } from './sketchStore';
import { createStorageService } from './storage';
import { createSystemUiService } from './systemUi';
import { createViewCaptureService } from './viewCapture';

export function createDeviceServices() {
  return {
    appState: createAppStateService(),
    authentication: createAuthenticationService(),
    backupFiles: createBackupFilesService(),
    chat: createChatService(readChatConfig()),
    clock: createClockService(),
    crypto: createCryptoService(),
    DateTimePicker,
    haptics: createHapticsService(),
    keepAwake: createKeepAwakeService(),
    links: createLinksService(),
    locale: createLocaleService(),
    network: createNetworkService(),
    photoLibrary: createPhotoLibraryService(),
    reminders: createRemindersService(),
    screenPrivacy: createScreenPrivacyService(),
    sharing: createSharingService(),
    sketchStore: createSketchStore(),
    storage: createStorageService(),
    systemUi: createSystemUiService(),
    viewCapture: createViewCaptureService(),
  };
}
