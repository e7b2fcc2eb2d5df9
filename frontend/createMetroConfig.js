const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** The Metro configuration of both Expo projects: the phone app in this directory and the preview in dev/. */
const createMetroConfig = (projectRoot) => {
    const config = getDefaultConfig(projectRoot);
    config.resolver.assetExts.push("woff2");
    return withNativeWind(config, {
        input: path.join(__dirname, "global.css"),
        configPath: path.join(__dirname, "tailwind.config.js"),
        inlineRem: 16,
        disableTypeScriptGeneration: true,
    });
};

module.exports = { createMetroConfig };
