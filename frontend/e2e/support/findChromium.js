import { existsSync } from "node:fs";
import path from "node:path";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export const findChromium = () => {
    const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
        PROGRAM_NAMES.map((name) => path.join(directory, name)),
    );
    const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
    if (!executablePath) throw new Error(`None of ${PROGRAM_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`);
    return executablePath;
};
