import { NativeModules, Platform } from 'react-native';

import firebaseConfig from '../firebase.json';
import settings from './emulators/settings.json';

function getBundleHost() {
  if (Platform.OS === 'web') {
    return window.location.hostname;
  }
  return new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
}

/**
 * Returns the chat config for the Functions emulator on the host that served the bundle, or null
 * when dev/start.js could not start the emulator.
 */
export function getDevChatConfig() {
  if (process.env.EXPO_PUBLIC_CHAT_EMULATOR === 'off') {
    return null;
  }
  return {
    projectId: settings.projectId,
    region: settings.region,
    emulator: { host: getBundleHost(), port: firebaseConfig.emulators.functions.port },
  };
}
