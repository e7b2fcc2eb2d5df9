const { withInfoPlist, withPlugins } = require("expo/config-plugins");
const withAndroidApplicationAttributes = require("./withAndroidApplicationAttributes");
const withAndroidXmlResource = require("./withAndroidXmlResource");

// Android backs up only what is included, which leaves out articles/, text/, downloads/ and the secure store.
// RKStorage is AsyncStorage's database; the "file" domain is the document directory.
const INCLUDE_RULES = `
    <include domain="database" path="RKStorage" />
    <include domain="file" path="saved/" />
    <include domain="file" path="images/" />
`;

const RULES_UNTIL_ANDROID_11 = {
    name: "backup_rules",
    contents: `<full-backup-content>${INCLUDE_RULES}</full-backup-content>`,
};

const RULES_FROM_ANDROID_12 = {
    name: "data_extraction_rules",
    contents: `<data-extraction-rules>
<cloud-backup>${INCLUDE_RULES}</cloud-backup>
<device-transfer>${INCLUDE_RULES}</device-transfer>
</data-extraction-rules>`,
};

// iOS backs up the whole document directory; modules/backup-exclusion excludes subdirectories at run time.
const withIosAsyncStorageBackup = (config) =>
    withInfoPlist(config, (modConfig) => {
        modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
        return modConfig;
    });

/** Makes the phone's own backup contain the library and the saved articles. */
const withBackupRules = (config) =>
    withPlugins(config, [
        [withAndroidXmlResource, RULES_UNTIL_ANDROID_11],
        [withAndroidXmlResource, RULES_FROM_ANDROID_12],
        [
            withAndroidApplicationAttributes,
            {
                "android:fullBackupContent": `@xml/${RULES_UNTIL_ANDROID_11.name}`,
                "android:dataExtractionRules": `@xml/${RULES_FROM_ANDROID_12.name}`,
            },
        ],
        withIosAsyncStorageBackup,
    ]);

module.exports = withBackupRules;
