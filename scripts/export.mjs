// Exports the production bundles for iOS and Android, and verifies that they contain no development code.
import { OUTPUT_DIRECTORY, PLATFORMS, readBundleSources } from "./support/bundleSources.mjs";
import { FRONTEND_DIRECTORY, getExpoCommand, getExpoEnvironment, runCommand } from "./support/commands.mjs";

const ENTRY_PATTERN = /(^|\/)frontend\/index\.js$/;
const DEVELOPMENT_PATTERN =
    /(^|\/)(frontend\/(dev|e2e|benchmarks)|node_modules\/(dogear-preview|expo-audio|react-native-web))\//;

const verifyBundle = (platform) => {
    const sources = readBundleSources(platform);
    // Without this check, a change in the source path format would make the next one pass vacuously.
    if (!sources.some((source) => ENTRY_PATTERN.test(source))) {
        throw new Error(`The ${platform} source map does not list frontend/index.js`);
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_PATTERN.test(source));
    if (developmentSources.length > 0) {
        throw new Error(`The ${platform} bundle contains development code:\n${developmentSources.join("\n")}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from development code`);
};

const exportCommand = getExpoCommand(
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
    ...process.argv.slice(2),
);
if (!runCommand(exportCommand, { cwd: FRONTEND_DIRECTORY, env: getExpoEnvironment() })) process.exit(1);
PLATFORMS.forEach(verifyBundle);
