const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Writes `contents` as the Android resource `@xml/<name>`. */
const withAndroidXmlResource = (config, { name, contents }) =>
    withDangerousMod(config, [
        "android",
        async (modConfig) => {
            const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
            await mkdir(directory, { recursive: true });
            await writeFile(
                path.join(directory, `${name}.xml`),
                `<?xml version="1.0" encoding="utf-8"?>\n${contents}\n`,
            );
            return modConfig;
        },
    ]);

module.exports = withAndroidXmlResource;
