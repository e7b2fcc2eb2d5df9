import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage";
import { createSharing } from "../createSharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a link is shared in the field that the platform reads", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    await createSharing(createFakeFileStorage()).shareLink({ url: "https://site.example/", title: "Title" });
    expect(share.mock.lastCall[0][Platform.select({ ios: "url", android: "message" })]).toBe("https://site.example/");
});

test("a shared file's name cannot leave its directory", async () => {
    const cacheStorage = createFakeFileStorage();
    await createSharing(cacheStorage).shareFile({ fileName: "../Café #1.html", text: "Text", mimeType: "text/html" });
    expect([...cacheStorage.files.keys()]).toEqual(["shared/_._Café _1.html"]);
    expect(shareAsync).toHaveBeenCalledWith(cacheStorage.getUri("shared/_._Café _1.html"), { mimeType: "text/html" });
});
