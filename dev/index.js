import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { create } from 'zustand';

import App from '../App';
import { createChatService } from '../src/services/chat';
import { keepSplashScreenVisible } from '../src/services/systemUi';
import { getDevChatConfig } from './chatConfig';
import { addBrowserPanel } from './controls/browserPanel';
import { addDeviceMenuItems } from './controls/deviceMenu';
import { addFailureSwitches } from './failures';

const isBrowser = Platform.OS === 'web';

// Some device packages throw on import in a browser, so only one set of services is loaded.
const platformServices = isBrowser
  ? require('./stubs').createBrowserServices()
  : require('../src/services').createDeviceServices();

const useLaunchCount = create(() => 0);

const controls = {
  ...addFailureSwitches({ ...platformServices, chat: createChatService(getDevChatConfig()) }),
  relaunch: () => useLaunchCount.setState((count) => count + 1, true),
};

function DevRoot() {
  return <App key={useLaunchCount()} services={controls.services} />;
}

if (isBrowser) addBrowserPanel(controls);
else addDeviceMenuItems(controls);

keepSplashScreenVisible();
registerRootComponent(DevRoot);
