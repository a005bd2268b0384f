const { withInfoPlist } = require('expo/config-plugins');

/** Removes the `fetch` background mode that expo-task-manager adds. Geofencing does not use it. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
