import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";

/**
 * Starts the real server on an ephemeral loopback port, with a throwaway database that stop() drops.
 * `environment` overrides the server's variables; the rate limits are effectively off unless it sets them.
 * Bundled callers must pass `backendDirectory`.
 * @returns {Promise<{ url: string, databaseUrl: string, stop: () => Promise<void> }>}
 */
export const startFlaskServer = async ({
    environment = {},
    backendDirectory = join(import.meta.dirname, "../../../backend"),
} = {}) => {
    const command = ["run", "python", "-m", "tests.support.serve", JSON.stringify(environment)];
    const child = spawn("poetry", command, { cwd: backendDirectory, stdio: ["pipe", "pipe", "inherit"] });
    const exitPromise = once(child, "exit");
    const [line] = await Promise.race([
        once(createInterface(child.stdout), "line"),
        exitPromise.then(([exitCode]) => {
            throw new Error(`The Flask server exited with code ${exitCode} before it was ready`);
        }),
    ]);

    return {
        ...JSON.parse(line),
        stop: async () => {
            child.stdin.end();
            await exitPromise;
        },
    };
};
