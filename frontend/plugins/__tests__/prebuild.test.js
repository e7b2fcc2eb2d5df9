/** @jest-environment node */
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";

const FRONTEND_DIRECTORY = path.resolve(__dirname, "../..");
// The copy is inside the workspace so that it resolves the same packages.
const CACHE_DIRECTORY = path.join(FRONTEND_DIRECTORY, ".cache");
const COPIED_PATHS = ["app.config.js", "package.json", "plugins", "assets/images", "src/constants/theme.js"];
const SYNC_SERVER_URL = "https://sync.example";
const COMMAND_TIMEOUT_MS = 120_000;
const PERMISSION_PATTERN = /<uses-permission[^>]*?android:name="([^"]+)"/g;

let projectDirectory;
let manifest;
let application;
let infoPlist;

const runExpo = (args, cwd) =>
    execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
        cwd,
        encoding: "utf8",
        stdio: "pipe",
        env: {
            ...process.env,
            CI: "1",
            EXPO_OFFLINE: "1",
            EXPO_NO_TELEMETRY: "1",
            DOGEAR_SYNC_SERVER_URL: SYNC_SERVER_URL,
        },
    });

const runAutolinking = (command, platform) => {
    const args = [require.resolve("expo/bin/autolinking"), command, "--json", "--platform", platform];
    const options = { cwd: FRONTEND_DIRECTORY, encoding: "utf8", stdio: "pipe" };
    return JSON.parse(execFileSync(process.execPath, args, options));
};

const resolveLinkedModules = (platform) =>
    Object.fromEntries(runAutolinking("resolve", platform).modules.map((module) => [module.packageName, module]));

/** Returns the permissions in the release manifests of the linked npm packages. Maven dependencies are not read. */
const readLibraryPermissionNames = () => {
    const expoProjects = runAutolinking("resolve", "android").modules.flatMap(({ projects }) => projects);
    const { dependencies } = runAutolinking("react-native-config", "android");
    return [...expoProjects, ...Object.values(dependencies).map(({ platforms }) => platforms.android)]
        .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
        .filter(existsSync)
        .flatMap((manifestPath) => [...readFileSync(manifestPath, "utf8").matchAll(PERMISSION_PATTERN)])
        .map(([, name]) => name.replace("android.permission.", ""));
};

const readProjectFile = (relativePath) => readFileSync(path.join(projectDirectory, relativePath), "utf8");
const readXmlResource = (reference) => readProjectFile(`android/app/src/main/res/${reference.slice(1)}.xml`);
const getIncludedPaths = (xml) =>
    [...xml.matchAll(/<include domain="(\w+)" path="(.+?)"/g)].map(([, domain, file]) => `${domain}:${file}`);
const getPermissionNames = (isRemoved) =>
    manifest.manifest["uses-permission"]
        .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
        .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

beforeAll(async () => {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    projectDirectory = mkdtempSync(path.join(CACHE_DIRECTORY, "prebuild-"));
    for (const copiedPath of COPIED_PATHS) {
        cpSync(path.join(FRONTEND_DIRECTORY, copiedPath), path.join(projectDirectory, copiedPath), {
            recursive: true,
            filter: (sourcePath) => path.basename(sourcePath) !== "__tests__",
        });
    }
    runExpo(["prebuild", "--no-install"], projectDirectory);

    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
        path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
    );
    application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    infoPlist = plist.parse(readProjectFile("ios/Dogear/Info.plist"));
}, COMMAND_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("the generated Android project", () => {
    test("opens dogear: and feed: links", () => {
        expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(
            expect.arrayContaining(["dogear", "feed"]),
        );
    });

    test("declares a media app for Android Auto", () => {
        const { $ } = application["meta-data"].find(
            ({ $ }) => $["android:name"] === "com.google.android.gms.car.application",
        );

        expect(readXmlResource($["android:resource"])).toContain('<uses name="media" />');
    });

    test("allows cleartext traffic", () => {
        expect(application.$["android:usesCleartextTraffic"]).toBe("true");
    });

    test("raises AsyncStorage's size limit", () => {
        expect(readProjectFile("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
    });

    test("keeps the Kotlin plugin that the track player applies", () => {
        expect(readProjectFile("android/gradle.properties")).toMatch(/^android\.builtInKotlin=false$/m);
    });

    test("backs up only the library and the saved articles", () => {
        const expectedPaths = ["database:RKStorage", "file:saved/", "file:images/"];
        const legacyRules = readXmlResource(application.$["android:fullBackupContent"]);
        const [cloudRules, transferRules] = readXmlResource(application.$["android:dataExtractionRules"]).split(
            "<device-transfer>",
        );

        expect(application.$["android:allowBackup"]).toBe("true");
        expect([legacyRules, cloudRules, transferRules].map(getIncludedPaths)).toEqual(Array(3).fill(expectedPaths));
    });

    test("requests, together with its libraries, only the permissions that Dogear uses", () => {
        const requestedNames = new Set([...getPermissionNames(false), ...readLibraryPermissionNames()]);

        expect([...requestedNames].filter((name) => !getPermissionNames(true).includes(name)).sort()).toEqual([
            "ACCESS_NETWORK_STATE",
            "FOREGROUND_SERVICE",
            "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
            "INTERNET",
            "POST_NOTIFICATIONS",
            // The background task is scheduled again after a restart.
            "RECEIVE_BOOT_COMPLETED",
            "VIBRATE",
            "WAKE_LOCK",
        ]);
    });

    test("removes the unused permissions of the template and the libraries", () => {
        expect(getPermissionNames(true).sort()).toEqual([
            "ACCESS_WIFI_STATE",
            "READ_EXTERNAL_STORAGE",
            "SYSTEM_ALERT_WINDOW",
            "USE_BIOMETRIC",
            "USE_FINGERPRINT",
            "WRITE_EXTERNAL_STORAGE",
        ]);
    });
});

describe("the generated iOS project", () => {
    test("is named Dogear", () => {
        expect(infoPlist.CFBundleDisplayName).toBe("Dogear");
    });

    test("opens dogear: and feed: links", () => {
        const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

        expect(schemes).toEqual(expect.arrayContaining(["dogear", "feed"]));
    });

    test("runs in the background only for audio and the refresh task", () => {
        expect(infoPlist.UIBackgroundModes).toEqual(["audio", "processing"]);
    });

    test("starts JavaScript in a launch that connects no scene", () => {
        expect(readProjectFile("ios/Dogear/AppDelegate.swift")).toMatch(
            /reactNativeFactory = factory\n[^]*\.initializeReactHost\([^]*return super\.application\(/,
        );
    });

    test("permits the background refresh task", () => {
        expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual(["com.expo.modules.backgroundtask.processing"]);
    });

    test("allows cleartext traffic with no key that would override it", () => {
        expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
    });

    test("backs up AsyncStorage", () => {
        expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    });

    test("asks only for local network access", () => {
        const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

        expect(usageKeys).toEqual(["NSLocalNetworkUsageDescription"]);
    });

    test("has no entitlement", () => {
        expect(plist.parse(readProjectFile("ios/Dogear/Dogear.entitlements"))).toEqual({});
    });
});

test("the app config takes the sync server's URL from the environment", () => {
    const { extra } = JSON.parse(runExpo(["config", "--json", "--type", "public"], projectDirectory));

    expect(extra.syncServerUrl).toBe(SYNC_SERVER_URL);
});

describe("autolinking", () => {
    test("links the local Android modules and not expo-audio", () => {
        const modules = resolveLinkedModules("android");

        expect(modules["silence-removal"].projects[0].modules).toMatchObject([
            { classifier: "org.dogear.silence.SilenceRemovalModule" },
        ]);
        expect(modules).toHaveProperty("local-notifications");
        expect(modules).not.toHaveProperty("expo-audio");
    });

    test("links the local iOS modules and not expo-audio", () => {
        const podNames = Object.values(resolveLinkedModules("apple")).flatMap(({ pods }) =>
            pods.map((pod) => pod.podName),
        );

        expect(podNames).toEqual(expect.arrayContaining(["SilenceRemoval", "LocalNotifications", "BackupExclusion"]));
        expect(podNames).not.toContain("ExpoAudio");
    });
});
