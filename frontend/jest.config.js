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
    "htmlparser2",
    "domhandler",
    "domelementtype",
    "domutils",
    "dom-serializer",
    "saxen",
    "p-limit",
    "yocto-queue",
];

const createPlatformProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["<rootDir>/**/__tests__/**/*.test.js"],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
});

module.exports = { projects: [createPlatformProject("ios"), createPlatformProject("android")] };
