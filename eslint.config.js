const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const TEST_FILES = ["**/__tests__/**"];
const PRODUCTION_FILES = ["frontend/index.js", "frontend/{app,src,modules}/**/*.js"];
const NODE_FILES = [
    "**/*.mjs",
    "**/*.config.js",
    "frontend/createMetroConfig.js",
    "frontend/{benchmarks,e2e,plugins}/**",
    "frontend/dev/{fakes,fixtures,syncServer,testing}/**",
];

// Each layer may import only the layers after it. Adapters arrive as arguments, so no layer imports them.
const LAYERS = [
    ["app"],
    ["src/components", "src/hooks"],
    ["src/stores"],
    ["src/services"],
    ["src/constants", "src/utils"],
];
const toPaths = (directories) => directories.map((directory) => `./frontend/${directory}`);

const IMPORT_ZONES = [
    ...LAYERS.slice(1).map((layer, index) => ({
        target: toPaths(layer),
        from: toPaths(LAYERS.slice(0, index + 1).flat()),
        message: "Dependencies point from routes to components and hooks, then stores, then services.",
    })),
    {
        target: toPaths([...LAYERS.flat(), "src/App.js"]),
        from: toPaths(["src/adapters"]),
        message: "Receive adapters as arguments or through useAdapters().",
    },
    {
        target: toPaths(["src/adapters"]),
        from: toPaths(LAYERS.slice(0, 3).flat()),
        message: "Adapters do not depend on routes, components, hooks or stores.",
    },
    {
        target: toPaths(["index.js", "app", "src", "modules"]),
        from: toPaths(["dev", "e2e", "benchmarks"]),
        message: "Production code does not import development code.",
    },
];

const DEVICE_IMPORTS = {
    paths: [
        {
            name: "react-native",
            importNames: ["AppState", "Linking", "NativeModules", "PermissionsAndroid", "Share", "Vibration"],
            message: "Device APIs belong in src/adapters.",
        },
    ],
    patterns: [
        {
            regex:
                "^(@react-native-async-storage/|react-native-(track-player|uuid|webview)|expo/fetch|" +
                "expo-(asset|audio|background-task|clipboard|constants|crypto|document-picker|file-system|haptics|" +
                "image|linking|network|notifications|secure-store|sharing|task-manager)(/|$))",
            message: "Device libraries belong in src/adapters.",
        },
    ],
};

const UI_IMPORTS = {
    patterns: [
        ...DEVICE_IMPORTS.patterns,
        {
            regex: "^(@?react|@?expo|nativewind|zustand(?!/vanilla$))",
            message: "Services are plain JavaScript without React.",
        },
    ],
};

const HERMES_GAPS = [
    { property: "toSorted", message: "Hermes lacks toSorted; sort a copy." },
    { object: "Intl", property: "Segmenter", message: "Hermes lacks Intl.Segmenter." },
    { property: "getRandomValues", message: "Hermes lacks crypto.getRandomValues; use the random adapter." },
    { object: "Date", property: "parse", message: "Date.parse on Hermes rejects ordinary feed dates." },
];

module.exports = defineConfig([
    globalIgnores([
        "backend/",
        "frontend/{android,ios}/",
        "**/{.cache,.expo,build,coverage,dist,generated,playwright-report,test-results}/",
    ]),
    expoConfig,
    {
        languageOptions: { ecmaVersion: "latest" },
        rules: {
            "max-lines": ["error", 300],
            "prefer-const": "error",
            // These parse every imported package, which dominates the run time; bundling reports the same mistakes.
            "import/namespace": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
        },
    },
    { files: NODE_FILES, languageOptions: { globals: globals.node } },
    {
        files: [...TEST_FILES, "frontend/dev/testing/**"],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
    },
    {
        files: PRODUCTION_FILES,
        ignores: TEST_FILES,
        rules: {
            "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
            "import/no-nodejs-modules": "error",
            "no-restricted-properties": ["error", ...HERMES_GAPS],
            "no-restricted-globals": ["error", { name: "fetch", message: "Use the fetch adapter: it omits cookies." }],
            "no-restricted-syntax": [
                "error",
                {
                    selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
                    message: "Browser behavior belongs in frontend/dev.",
                },
            ],
        },
    },
    {
        files: ["frontend/{app,src}/**/*.js"],
        ignores: [...TEST_FILES, "frontend/src/adapters/**"],
        rules: { "no-restricted-imports": ["error", DEVICE_IMPORTS] },
    },
    {
        files: ["frontend/src/services/**/*.js"],
        ignores: TEST_FILES,
        rules: { "no-restricted-imports": ["error", UI_IMPORTS] },
    },
]);
