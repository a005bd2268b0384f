const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

/**
 * Switches off the remote push support that expo-notifications adds, since all alerts are local.
 * List it before expo-notifications: mods run in reverse order, so it then runs afterwards.
 */
module.exports = function withoutRemotePush(config) {
  const configWithoutEntitlement = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

  return withAndroidManifest(configWithoutEntitlement, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });
};
