const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** Sets `attributes` on the manifest's <application> element. */
const withAndroidApplicationAttributes = (config, attributes) =>
    withAndroidManifest(config, (modConfig) => {
        Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, attributes);
        return modConfig;
    });

module.exports = withAndroidApplicationAttributes;
