const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </device-transfer>
</data-extraction-rules>
`;

async function writeRulesFile(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(directory, { recursive: true });
  await fs.writeFile(path.join(directory, `${RULES_NAME}.xml`), RULES_XML);
  return modConfig;
}

function addRulesAttribute(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
  return modConfig;
}

/** Since Android 12, `allowBackup: false` no longer stops device-to-device transfer; this does. */
module.exports = function withAndroidBackupExclusion(config) {
  const configWithRulesFile = withDangerousMod(config, ['android', writeRulesFile]);
  return withAndroidManifest(configWithRulesFile, addRulesAttribute);
};
