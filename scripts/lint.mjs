// Runs every linter, and reports all failures at the end.
import { execFileSync, spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { POETRY_RUN, ROOT_DIRECTORY, runCommand } from "./support/commands.mjs";

const listSourceFiles = (...patterns) =>
    execFileSync("git", ["ls-files", "--cached", "--others", "--exclude-standard", ...patterns], {
        cwd: ROOT_DIRECTORY,
        encoding: "utf8",
    })
        .split("\n")
        .filter((file) => file !== "" && existsSync(path.join(ROOT_DIRECTORY, file)));

const CHECKS = [
    { name: "ESLint", command: ["npx", "eslint", "--max-warnings", "0", "."] },
    { name: "Prettier", command: ["npx", "prettier", "--check", "."] },
    { name: "Ruff lint", command: [...POETRY_RUN, "ruff", "check"] },
    { name: "Ruff format", command: [...POETRY_RUN, "ruff", "format", "--check"] },
    { name: "mypy", command: [...POETRY_RUN, "mypy", "app"] },
    {
        name: "clang-format",
        command: ["clang-format", "--dry-run", "--Werror", ...listSourceFiles("*.cpp", "*.h", "*.hpp", "*.mm")],
        isOptional: true,
    },
    { name: "ktlint", command: ["ktlint", "--relative", ...listSourceFiles("*.kt", "*.kts")], isOptional: true },
    { name: "Generated API files", command: [process.execPath, "scripts/generate-api.mjs", "--check"] },
];

const isInstalled = (program) => spawnSync(program, ["--version"]).error === undefined;

const failedNames = [];
for (const { name, command, isOptional } of CHECKS) {
    if (isOptional && process.env.CI !== "true" && !isInstalled(command[0])) {
        console.log(`> ${name}: skipped, not installed (required when CI=true)`);
        continue;
    }
    console.log(`> ${name}`);
    if (!runCommand(command, { stdio: ["ignore", "inherit", "inherit"] })) failedNames.push(name);
}

if (failedNames.length > 0) {
    console.error(`Failed: ${failedNames.join(", ")}`);
    process.exitCode = 1;
}
