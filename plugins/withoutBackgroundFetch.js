const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always adds the "fetch" mode, and App Review refuses a mode that is not used. */
module.exports = (config) =>
  withInfoPlist(config, (project) => {
    const plist = project.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return project;
  });
