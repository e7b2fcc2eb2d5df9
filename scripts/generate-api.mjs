// Writes backend/openapi.json from the server's routes, and the app's API types from that document.
// Usage: npm run generate:api -- [--check]
import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { parseArgs } from "node:util";

import generateTypes, { astToString, COMMENT_HEADER } from "openapi-typescript";
import { ROOT_DIRECTORY } from "./support/commands.mjs";

const { values } = parseArgs({ options: { check: { type: "boolean" } } });

const openApiJson = execFileSync("poetry", ["-C", "backend", "run", "python", "-m", "app.openapi"], {
    cwd: ROOT_DIRECTORY,
    encoding: "utf8",
});
const types = await generateTypes(JSON.parse(openApiJson), { defaultNonNullable: false });

const contentByPath = {
    "backend/openapi.json": openApiJson,
    "frontend/src/services/sync/generated/api.d.ts": COMMENT_HEADER + astToString(types),
};

for (const [relativePath, content] of Object.entries(contentByPath)) {
    const path = join(ROOT_DIRECTORY, relativePath);
    if (!values.check) {
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, content);
    } else if (!existsSync(path) || readFileSync(path, "utf8") !== content) {
        console.error(`${relativePath} is out of date. Run: npm run generate:api`);
        process.exitCode = 1;
    }
}
