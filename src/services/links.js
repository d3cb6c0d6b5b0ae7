import { Linking } from 'react-native';

export function createLinksService() {
  return {
    /** Rejects when no installed app handles `url`. */
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
