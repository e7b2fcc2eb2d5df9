const { AndroidConfig, withAndroidManifest, withPlugins } = require("expo/config-plugins");
const withAndroidXmlResource = require("./withAndroidXmlResource");

const DESCRIPTOR = {
    name: "automotive_app_desc",
    contents: `<automotiveApp>
    <uses name="media" />
</automotiveApp>`,
};

const withDescriptorMetadata = (config) =>
    withAndroidManifest(config, (modConfig) => {
        AndroidConfig.Manifest.addMetaDataItemToMainApplication(
            AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
            "com.google.android.gms.car.application",
            `@xml/${DESCRIPTOR.name}`,
            "resource",
        );
        return modConfig;
    });

/** Declares the app as a media source for Android Auto. */
const withAndroidAuto = (config) => withPlugins(config, [[withAndroidXmlResource, DESCRIPTOR], withDescriptorMetadata]);

module.exports = withAndroidAuto;
