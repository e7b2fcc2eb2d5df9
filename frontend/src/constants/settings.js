export const DEFAULT_SETTINGS = {
    accent: "red",
    theme: "system",
    compact: false,
    fontSize: 18,
    markReadOnScroll: false,
    defaultRefreshMinutes: 60,
    silenceLevel: "normal",
    speed: 1,
    silenceRemoval: false,
    playToEnd: false,
    downloadQueue: false,
    downloadOnWifiOnly: true,
    deleteDownloadWhenPlayed: true,
    syncEnabled: false,
    lastSyncAt: null,
    // Null follows the address of the build.
    syncServerUrl: null,
    syncCursor: null,
    syncClockOffsetMs: 0,
    wasSyncDataDeleted: false,
    collapsedCategoryIds: [],
    listOptionsByScope: {},
    areFiltersApplied: true,
};

export const FONT_SIZE_RANGE = { min: 12, max: 28 };

export const REFRESH_INTERVAL_OPTIONS = [
    { value: 0, label: "Manual" },
    { value: 15, label: "Every 15 minutes" },
    { value: 30, label: "Every 30 minutes" },
    { value: 60, label: "Every hour" },
    { value: 240, label: "Every 4 hours" },
    { value: 720, label: "Every 12 hours" },
    { value: 1440, label: "Every 24 hours" },
];

export const KEEP_LIMITS = [25, 50, 100, 250, 500];

export const THEME_OPTIONS = [
    { value: "system", label: "System", icon: "phone-portrait-outline" },
    { value: "light", label: "Light", icon: "sunny-outline" },
    { value: "dark", label: "Dark", icon: "moon-outline" },
];

export const SILENCE_LEVEL_OPTIONS = [
    { value: "gentle", label: "Gentle" },
    { value: "normal", label: "Normal" },
    { value: "aggressive", label: "Aggressive" },
];
