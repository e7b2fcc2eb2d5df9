const { withInfoPlist } = require("expo/config-plugins");

// "audio" enables background playback and CarPlay's Now Playing screen; "processing" runs expo-background-task.
const BACKGROUND_MODES = ["audio", "processing"];

/**
 * Sets the iOS background modes, which drops the unused "fetch" mode that expo-task-manager adds.
 * On Android, react-native-track-player's own manifest declares the service and its permissions.
 */
const withBackgroundModes = (config) =>
    withInfoPlist(config, (modConfig) => {
        modConfig.modResults.UIBackgroundModes = [...BACKGROUND_MODES];
        return modConfig;
    });

module.exports = withBackgroundModes;
