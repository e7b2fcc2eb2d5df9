import { TEST_SYNC_KEY } from "../../../../dev/testSyncKey";
import { createCipher } from "../createCipher";
import { parseServerUrl } from "../parseServerUrl";
import { formatSyncKey, parseSyncKey } from "../syncKey";

const skipYield = async () => {};
const getErrorCode = (action) => {
    try {
        action();
    } catch (error) {
        return error.code;
    }
};

describe("sync key", () => {
    test("holds 128 bits", () => {
        expect(parseSyncKey(TEST_SYNC_KEY)).toHaveLength(16);
    });

    test("is read in any case and spacing, and with look-alike characters", () => {
        const keyText = formatSyncKey(Uint8Array.from({ length: 16 }, (_, index) => (index % 2 ? 0xff : 0x7b)));
        const typedText = ` ${keyText.replaceAll("-", " ").replaceAll("0", "O").replaceAll("L", "1").toLowerCase()}\n`;
        expect(typedText).toMatch(/o.*1|1.*o/);
        expect(formatSyncKey(parseSyncKey(typedText))).toBe(keyText);
    });

    test("is refused with any one character changed", () => {
        const characters = [...TEST_SYNC_KEY.replaceAll("-", "")];
        const codes = characters.map((character, index) =>
            getErrorCode(() => parseSyncKey(characters.with(index, character === "Q" ? "P" : "Q").join(""))),
        );
        expect(new Set(codes)).toEqual(new Set(["sync-key-mistyped"]));
    });

    test.each(["", TEST_SYNC_KEY.slice(0, -1), `${TEST_SYNC_KEY}Q`, "ключ"])("%j is refused", (text) => {
        expect(getErrorCode(() => parseSyncKey(text))).toBe("sync-key-mistyped");
    });
});

describe("cipher", () => {
    const cipher = createCipher(parseSyncKey(TEST_SYNC_KEY));
    const header = { id: cipher.getRecordId("feed\nnews.example/feed"), type: "feed", updatedAt: 1_800_000_000_000 };

    test("derives the token, ids and payloads that existing data sets use", async () => {
        expect([cipher.token, header.id, await cipher.encryptPayload(header, { value: 1 }, skipYield)]).toEqual([
            "28f26e1a9b42ac9c87cf264951e922d2d864eb57adf33b2496386e2b828ae2df",
            "525bbf49543da2fc5eb363b1a05bb7c806178ae38ca11f920979665c23de9a95",
            "QgSvTWfUzAH9P+I4nAuhQ8SHTdNyl2pFsNNXj32tmx/H0206wEY9pE659UhYBsnI",
        ]);
    });

    test("restores a payload of several segments", async () => {
        const plaintext = { html: "Füße 🐕 ".repeat(10_000) };
        const payload = await cipher.encryptPayload(header, plaintext, skipYield);
        expect(await cipher.decryptPayload(header, payload, skipYield)).toEqual(plaintext);
    });

    test.each([{ id: `${header.id.slice(0, -2)}zz` }, { type: "filter" }, { updatedAt: header.updatedAt + 1 }])(
        "refuses a payload under the changed header %j",
        async (changes) => {
            const payload = await cipher.encryptPayload(header, { value: 1 }, skipYield);
            await expect(cipher.decryptPayload({ ...header, ...changes }, payload, skipYield)).rejects.toThrow("tag");
        },
    );

    test("gives true and false payloads of one length", async () => {
        const [first, second] = await Promise.all(
            [true, false].map((read) => cipher.encryptPayload(header, { read }, skipYield)),
        );
        expect(first).toHaveLength(second.length);
    });
});

describe("server address", () => {
    test("gets https and loses its trailing slash", () => {
        expect(parseServerUrl(" sync.example/dogear/ ", {})).toBe("https://sync.example/dogear");
    });

    test("may use http in a development build only", () => {
        expect(parseServerUrl("http://10.0.0.2:8000", { isDevelopment: true })).toBe("http://10.0.0.2:8000");
        expect(getErrorCode(() => parseServerUrl("http://10.0.0.2:8000", {}))).toBe("sync-insecure-server");
    });

    test.each(["", "ftp://sync.example", "https://sync.example@other.example", "sync.example?a=1"])(
        "%j is refused",
        (text) => {
            expect(getErrorCode(() => parseServerUrl(text, {}))).toBe("invalid-url");
        },
    );
});
