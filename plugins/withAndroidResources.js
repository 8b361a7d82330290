const { cpSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

function withResourceFiles(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      cpSync(path.join(__dirname, 'android-resources'), outputDirectory, { recursive: true });
      cpSync(
        path.join(projectRoot, 'src/assets/icon/notification-icon.png'),
        path.join(outputDirectory, 'drawable-xxxhdpi/notification_icon.png'),
      );
      return modConfig;
    },
  ]);
}

function withBackupRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });
}

/** Adds the backup rules and the notification icon to the Android project. */
module.exports = (config) => withBackupRules(withResourceFiles(config));
