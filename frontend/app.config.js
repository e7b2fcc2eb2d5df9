const { version } = require("./package.json");
const { BRAND_COLOR, PALETTES } = require("./src/constants/theme");

const APPLICATION_ID = "org.dogear.app";

// Added by the native template or by libraries for features that Dogear does not use.
const UNUSED_ANDROID_PERMISSIONS = [
    "android.permission.ACCESS_WIFI_STATE",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.USE_BIOMETRIC",
    "android.permission.USE_FINGERPRINT",
    "android.permission.WRITE_EXTERNAL_STORAGE",
];

module.exports = {
    name: "Dogear",
    slug: "dogear",
    version,
    platforms: ["ios", "android"],
    scheme: ["dogear", "feed"],
    userInterfaceStyle: "automatic",
    icon: "./assets/images/icon.png",
    primaryColor: BRAND_COLOR,
    ios: {
        bundleIdentifier: APPLICATION_ID,
        supportsTablet: true,
        infoPlist: {
            NSLocalNetworkUsageDescription: "Dogear connects to feeds and a sync server on your own network.",
        },
    },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: "./assets/images/adaptive-icon.png",
            monochromeImage: "./assets/images/monochrome-icon.png",
            backgroundColor: BRAND_COLOR,
        },
        blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
        "expo-router",
        "expo-background-task",
        ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
        [
            "expo-splash-screen",
            {
                image: "./assets/images/splash-icon.png",
                imageWidth: 160,
                backgroundColor: PALETTES.light.background,
                dark: { image: "./assets/images/splash-icon.png", backgroundColor: PALETTES.dark.background },
            },
        ],
        "./plugins/withAndroidAuto",
        "./plugins/withAsyncStorageSize",
        "./plugins/withBackgroundLaunch",
        "./plugins/withBackgroundModes",
        "./plugins/withBackupRules",
        "./plugins/withCleartextTraffic",
    ],
    extra: { syncServerUrl: process.env.DOGEAR_SYNC_SERVER_URL ?? "" },
};
