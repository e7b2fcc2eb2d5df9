const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// Ten times the usual large library takes about 115 MB. The limit reserves no space.
const MAX_DATABASE_SIZE_MB = 512;

/** Raises AsyncStorage's total size limit on Android from its default of 6 MB. */
const withAsyncStorageSize = (config) =>
    withGradleProperties(config, (modConfig) => {
        modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            modConfig.modResults,
            "AsyncStorage_db_size_in_MB",
            String(MAX_DATABASE_SIZE_MB),
        );
        return modConfig;
    });

module.exports = withAsyncStorageSize;
