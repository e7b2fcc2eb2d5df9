import { Buffer } from "node:buffer";
import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { buildRemoveSilence } from "../../../modules/silence-removal/tools/buildNative.mjs";

/** Builds `remove_silence` once. Child processes inherit its path, so parallel test workers do not run CMake. */
export const ensureRemoveSilenceProgram = () => (process.env.REMOVE_SILENCE_PROGRAM ??= buildRemoveSilence());

/** The server side of `createPreviewSilenceProcessor`. */
export const handleRemoveSilence = async (request, response) => {
    const thresholdDbfs = Number(new URL(request.url).searchParams.get("threshold"));
    const directory = await mkdtemp(path.join(tmpdir(), "dogear-silence-"));
    const [inputPath, outputPath] = ["input.wav", "output.wav"].map((name) => path.join(directory, name));
    try {
        await writeFile(inputPath, request);
        const programPath = ensureRemoveSilenceProgram();
        const { stdout } = await promisify(execFile)(programPath, [inputPath, outputPath, String(thresholdDbfs)]);
        const cutListLine = `${JSON.stringify(JSON.parse(stdout))}\n`;
        response.end(Buffer.concat([Buffer.from(cutListLine), await readFile(outputPath)]));
    } catch (error) {
        // The program exits with status 1 for a file that it cannot read.
        const isBadInput = error.code === 1;
        if (!isBadInput) console.error("remove_silence failed:", error);
        response.writeHead(isBadInput ? 422 : 500).end(error.message);
    } finally {
        await rm(directory, { recursive: true, force: true });
    }
};
