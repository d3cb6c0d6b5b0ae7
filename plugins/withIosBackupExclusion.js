const { CodeGenerator, withAppDelegate, withInfoPlist } = require('expo/config-plugins');

const LAUNCH_RETURN_STATEMENT = /return super\.application\(application, didFinishLaunching/;

// expo-file-system cannot set this attribute. It covers every file later added to the directory,
// which src/services/sketchStore.js therefore never deletes.
const EXCLUDE_SKETCHES_SWIFT = `    do {
      var sketchDirectory = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("sketches", isDirectory: true)
      try FileManager.default.createDirectory(at: sketchDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try sketchDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude the sketches directory from backup: %@", error.localizedDescription)
    }`;

function excludeSketches(modConfig) {
  modConfig.modResults.contents = CodeGenerator.mergeContents({
    src: modConfig.modResults.contents,
    newSrc: EXCLUDE_SKETCHES_SWIFT,
    tag: 'tarn-backup-exclusion',
    anchor: LAUNCH_RETURN_STATEMENT,
    offset: 0,
    comment: '//',
  }).contents;
  return modConfig;
}

function excludeAsyncStorage(modConfig) {
  modConfig.modResults.RCTAsyncStorageExcludeFromBackup = true;
  return modConfig;
}

/** Keeps AsyncStorage and the sketch files out of iCloud and computer backups. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(withInfoPlist(config, excludeAsyncStorage), excludeSketches);
};
