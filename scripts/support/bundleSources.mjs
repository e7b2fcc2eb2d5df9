import { globSync, readFileSync } from "node:fs";
import path from "node:path";

import { FRONTEND_DIRECTORY } from "./commands.mjs";

export const PLATFORMS = ["ios", "android"];
export const OUTPUT_DIRECTORY = path.join(FRONTEND_DIRECTORY, "dist");

/** Returns the paths of the modules in the exported production bundle of `platform`, from its source map. */
export const readBundleSources = (platform) =>
    globSync(`_expo/static/js/${platform}/*.map`, { cwd: OUTPUT_DIRECTORY }).flatMap(
        (mapPath) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, mapPath), "utf8")).sources,
    );
