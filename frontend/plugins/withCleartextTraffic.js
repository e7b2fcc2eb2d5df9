const { withInfoPlist, withPlugins } = require("expo/config-plugins");
const withAndroidApplicationAttributes = require("./withAndroidApplicationAttributes");

const withIosArbitraryLoads = (config) =>
    withInfoPlist(config, (modConfig) => {
        // Replaces the dictionary: iOS ignores NSAllowsArbitraryLoads beside the template's NSAllowsLocalNetworking.
        modConfig.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: true };
        return modConfig;
    });

/** Allows http: URLs, which many feeds and episodes still use. */
const withCleartextTraffic = (config) =>
    withPlugins(config, [
        [withAndroidApplicationAttributes, { "android:usesCleartextTraffic": "true" }],
        withIosArbitraryLoads,
    ]);

module.exports = withCleartextTraffic;
