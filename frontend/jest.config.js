const path = require("node:path");

const ES_MODULE_PACKAGES = [
    "(jest-)?react-native",
    "@react-native",
    "@react-navigation",
    "expo",
    "@expo",
    "standard-navigation",
    "nativewind",
    "@shopify",
    "@noble",
    "@exodus",
    "encoding-sniffer",
    "entities",
    "parse5",
    "fast-check",
    "pure-rand",
    "htmlparser2",
    "domhandler",
    "domelementtype",
    "domutils",
    "dom-serializer",
    "p-limit",
    "yocto-queue",
];

const createPlatformProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["<rootDir>/**/__tests__/**/*.test.js"],
    // The config plugin tests generate both native projects, so one preset runs them.
    testPathIgnorePatterns: ["/node_modules/", ...(platform === "ios" ? [] : ["<rootDir>/plugins/"])],
    // Reanimated's mock imports its real entry point, which loads only with this resolver.
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["<rootDir>/dev/testing/mockNativeModules.js"],
    transform: {
        // The preset looks for a Babel configuration in the working directory, which is the repository root.
        "\\.[jt]sx?$": [
            "babel-jest",
            {
                configFile: path.join(__dirname, "babel.config.js"),
                caller: { name: "metro", bundler: "jest", platform },
            },
        ],
        "\\.(css|woff2)$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    transformIgnorePatterns: [
        `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
        "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
    ],
});

module.exports = {
    projects: [createPlatformProject("ios"), createPlatformProject("android")],
    // Routes and React Native modules load lazily, so on a cold cache Babel compiles them inside the first screen test.
    testTimeout: 120_000,
};
