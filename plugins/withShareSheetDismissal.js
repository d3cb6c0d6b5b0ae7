const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const FACTORY_PROPERTY = /var reactNativeFactory: RCTReactNativeFactory\?/;

// Also dismisses whatever the share sheet has opened, such as a mail composer. A document picker
// stays: it shows no journal text, and expo-file-system would never settle its promise.
const BACKGROUND_HANDLER_SWIFT = `
  public override func applicationDidEnterBackground(_ application: UIApplication) {
    if let rootController = window?.rootViewController,
      let presentedController = rootController.presentedViewController,
      !(presentedController is UIDocumentPickerViewController) {
      rootController.dismiss(animated: false)
    }
    super.applicationDidEnterBackground(application)
  }`;

function addBackgroundHandler(modConfig) {
  modConfig.modResults.contents = CodeGenerator.mergeContents({
    src: modConfig.modResults.contents,
    newSrc: BACKGROUND_HANDLER_SWIFT,
    tag: 'tarn-share-sheet-dismissal',
    anchor: FACTORY_PROPERTY,
    offset: 1,
    comment: '//',
  }).contents;
  return modConfig;
}

/**
 * Dismisses the iOS share sheet when the app is backgrounded. UIKit presents it above the lock and
 * the app-switcher cover, where anyone could still send the unencrypted journal export.
 * expo-sharing has no API to dismiss it.
 */
module.exports = function withShareSheetDismissal(config) {
  return withAppDelegate(config, addBackgroundHandler);
};
