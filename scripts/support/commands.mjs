import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
export const FRONTEND_DIRECTORY = path.join(ROOT_DIRECTORY, "frontend");
export const POETRY_RUN = ["poetry", "-C", "backend", "run"];

/** The command line that runs the Expo CLI directly, so that signals reach it. */
export const getExpoCommand = (...args) => [
    process.execPath,
    createRequire(import.meta.url).resolve("expo/bin/cli"),
    ...args,
];

// The generated API declarations would otherwise make Expo set the project up for TypeScript.
export const getExpoEnvironment = () => ({ ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_NO_TYPESCRIPT_SETUP: "1" });

/** Runs a command line to completion with inherited output, and returns whether it succeeded. */
export const runCommand = ([program, ...args], options) => {
    const { status, error } = spawnSync(program, args, { cwd: ROOT_DIRECTORY, stdio: "inherit", ...options });
    if (error) console.error(`Could not run ${program}: ${error.message}`);
    return status === 0;
};
