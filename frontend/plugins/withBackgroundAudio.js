const { withInfoPlist } = require("expo/config-plugins");

/**
 * Enables background playback and CarPlay's Now Playing screen on iOS.
 * On Android, react-native-track-player's own manifest declares the service and its permissions.
 */
const withBackgroundAudio = (config) =>
    withInfoPlist(config, (modConfig) => {
        const backgroundModes = modConfig.modResults.UIBackgroundModes ?? [];
        modConfig.modResults.UIBackgroundModes = [...new Set([...backgroundModes, "audio"])];
        return modConfig;
    });

module.exports = withBackgroundAudio;
