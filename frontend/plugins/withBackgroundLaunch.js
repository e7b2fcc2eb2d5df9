const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// A foreground launch connects its scene before the delay ends, and the call does nothing once the host exists.
// Debug builds are excluded because the development launcher chooses their bundle.
const START_HOST_SOURCE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/**
 * Starts JavaScript when iOS launches the app for a background task. The template starts it only when a scene connects,
 * which a background launch does not guarantee, and expo-task-manager holds the task until JavaScript runs.
 */
const withBackgroundLaunch = (config) =>
    withAppDelegate(config, (modConfig) => {
        modConfig.modResults.contents = CodeGenerator.mergeContents({
            src: modConfig.modResults.contents,
            newSrc: START_HOST_SOURCE,
            tag: "dogear-background-launch",
            anchor: /reactNativeFactory = factory/,
            offset: 1,
            comment: "//",
        }).contents;
        return modConfig;
    });

module.exports = withBackgroundLaunch;
