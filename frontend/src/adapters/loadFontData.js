import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** Returns the base64 content of the bundled font `assetModule`. */
export const loadFontData = async (assetModule) => {
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    return new File(localUri).base64();
};
