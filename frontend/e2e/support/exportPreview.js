import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { FRONTEND_DIRECTORY, getExpoCommand, getExpoEnvironment } from "../../../scripts/support/commands.mjs";

const runExport = (outputDirectory) => {
    const [program, ...args] = getExpoCommand("export", "--platform", "web", "--no-minify");
    return promisify(execFile)(program, [...args, "--output-dir", outputDirectory], {
        cwd: path.join(FRONTEND_DIRECTORY, "dev"),
        env: getExpoEnvironment(),
    });
};

/**
 * Playwright's global set-up: exports the preview once and publishes its location as E2E_BUILD_DIRECTORY. If the caller
 * sets that variable, the build there is kept and reused by later runs.
 */
export default async function exportPreview() {
    const isTemporary = !process.env.E2E_BUILD_DIRECTORY;
    const buildDirectory = isTemporary
        ? await mkdtemp(path.join(tmpdir(), "dogear-preview-"))
        : path.resolve(process.env.E2E_BUILD_DIRECTORY);
    process.env.E2E_BUILD_DIRECTORY = buildDirectory;

    const removeTemporaryBuild = async () => {
        if (isTemporary) await rm(buildDirectory, { recursive: true, force: true });
    };

    try {
        if (!existsSync(path.join(buildDirectory, "index.html"))) await runExport(buildDirectory);
    } catch (error) {
        await removeTemporaryBuild();
        throw error;
    }
    return removeTemporaryBuild;
}
