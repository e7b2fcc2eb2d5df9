// Writes the license notices that Settings > About shows: the packages in the bundles of the last `npm run export`,
// the app's direct dependencies (which covers native-only code), the fonts and the data lists.
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { PLATFORMS, readBundleSources } from "./support/bundleSources.mjs";
import { FRONTEND_DIRECTORY, ROOT_DIRECTORY } from "./support/commands.mjs";

const OUTPUT_PATH = path.join(FRONTEND_DIRECTORY, "src/constants/generated/licenses.json");
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;

const readText = (...segments) => readFileSync(path.join(...segments), "utf8").trim();

const OTHER_NOTICES = [
    ...["Inter", "Literata"].map((name) => ({
        name: `${name} typeface`,
        license: "OFL-1.1",
        text: readText(FRONTEND_DIRECTORY, `assets/fonts/${name}-LICENSE.txt`),
    })),
    {
        name: "third-party-web",
        license: "MIT",
        text: "Most domains of the tracker blocklist were selected from third-party-web by Patrick Hulce (github.com/patrickhulce/third-party-web).",
    },
    {
        name: "Miniflux",
        license: "Apache-2.0",
        text: "Some feed tracker hosts and link parameters are also listed by Miniflux (github.com/miniflux/v2).",
    },
    {
        name: "podcast-prefixes",
        license: "MIT",
        text: "The podcast analytics prefixes come from the Open Podcast Analytics Working Group (github.com/opawg/podcast-prefixes).",
    },
];

const readPackageNotice = (directory) => {
    const { name, license, homepage } = JSON.parse(readText(directory, "package.json"));
    const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
    const text = fileName ? readText(directory, fileName) : `Licensed under ${license}. ${homepage ?? ""}`.trim();
    return { name, license: license ?? "See text", text };
};

const bundledDirectories = PLATFORMS.flatMap(readBundleSources)
    .map((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0])
    .filter(Boolean);
if (bundledDirectories.length === 0) throw new Error("frontend/dist has no source maps; run `npm run export` first");

const dependencyDirectories = Object.keys(JSON.parse(readText(FRONTEND_DIRECTORY, "package.json")).dependencies).map(
    (name) => `node_modules/${name}`,
);

const packageNotices = [...new Set([...dependencyDirectories, ...bundledDirectories])]
    .map((directory) => [FRONTEND_DIRECTORY, ROOT_DIRECTORY].map((root) => path.join(root, directory)))
    .map((candidates) => candidates.find((directory) => existsSync(path.join(directory, "package.json"))))
    .filter(Boolean)
    .map(readPackageNotice);
const uniqueNotices = [...new Map(packageNotices.map((notice) => [notice.name, notice])).values()];
uniqueNotices.sort((first, second) => first.name.localeCompare(second.name, "en"));

writeFileSync(OUTPUT_PATH, `${JSON.stringify([...OTHER_NOTICES, ...uniqueNotices], null, 4)}\n`);
console.log(`Wrote ${OTHER_NOTICES.length + uniqueNotices.length} notices`);
