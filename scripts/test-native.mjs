// Builds and runs the silence-removal tests: C++ under sanitizers, the command line, and Kotlin → JNI → C++.
import { spawnSync } from "node:child_process";
import { globSync } from "node:fs";
import path from "node:path";

import { buildTarget, MODULE_DIRECTORY } from "../frontend/modules/silence-removal/tools/buildNative.mjs";

const KOTLIN_SOURCE_PATTERNS = ["android/src/main/java/org/dogear/silence/core/*.kt", "jni-tests/*.kt"];

/** Runs `command` in the module's directory, prints its output and returns it. Throws unless it exits with 0. */
const runCommand = (command, args) => {
    const { error, status, stdout, stderr } = spawnSync(command, args, { cwd: MODULE_DIRECTORY, encoding: "utf8" });
    if (error) throw error;
    process.stdout.write(stdout + stderr);
    if (status !== 0) throw new Error(`${command} exited with status ${status}`);
    return stdout + stderr;
};

const runCoreTests = () => {
    const target = "silence_tests";
    const options = { CMAKE_BUILD_TYPE: "Debug", SILENCE_BUILD_TESTS: "ON" };
    runCommand(path.join(buildTarget({ buildName: "sanitized", target, options }), target), ["--gtest_brief=1"]);
};

const runCommandLineTests = () => runCommand(process.execPath, ["--test", "--test-reporter=dot", "tools/cli.test.mjs"]);

const runJniTests = () => {
    const options = { CMAKE_BUILD_TYPE: "Release", SILENCE_BUILD_JNI: "ON" };
    const buildDirectory = buildTarget({ buildName: "jni", target: "silence_jni", options });
    const sourcePaths = globSync(KOTLIN_SOURCE_PATTERNS, { cwd: MODULE_DIRECTORY });
    const jarPath = path.join(buildDirectory, "tests.jar");
    runCommand("kotlinc", [...sourcePaths, "-Werror", "-include-runtime", "-d", jarPath]);
    const output = runCommand("java", [
        "-Xcheck:jni",
        "--enable-native-access=ALL-UNNAMED",
        `-Djava.library.path=${buildDirectory}`,
        "-jar",
        jarPath,
    ]);
    // The JVM reports some JNI misuse without failing.
    if (/warning/i.test(output)) throw new Error("java -Xcheck:jni printed a warning");
};

try {
    runCoreTests();
    runCommandLineTests();
    if (spawnSync("kotlinc", ["-version"]).status === 0) {
        runJniTests();
    } else if (process.env.CI === "true") {
        throw new Error("The JNI tests did not run: kotlinc is unavailable, and CI=true requires it");
    } else {
        console.warn("The JNI tests did not run: kotlinc is unavailable. Install Kotlin and a JDK to run them.");
    }
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
