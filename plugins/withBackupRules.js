const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

/**
 * Excludes attachments from Android's cloud backup. Android skips the whole backup of an app with
 * over 25 MB of data, so one large attachment would stop the backup of every event.
 */
module.exports = function withBackupRules(config) {
  const configWithManifest = withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

  async function copyRules(modConfig) {
    const xmlDirectory = path.join(
      modConfig.modRequest.platformProjectRoot,
      'app/src/main/res/xml',
    );
    await cp(path.join(__dirname, 'backupRules'), xmlDirectory, { recursive: true });
    return modConfig;
  }
  return withDangerousMod(configWithManifest, ['android', copyRules]);
};
