import { assertFileSize } from "../../src/utils/assertFileSize";

export const pickFile = async ({ maxBytes }) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    const file = await new Promise((resolve) => {
        input.addEventListener("change", () => resolve(input.files[0]));
        input.addEventListener("cancel", () => resolve(null));
        input.click();
    });
    if (!file) return null;
    assertFileSize(file.size, maxBytes);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
};

export const downloadFile = ({ fileName, text, mimeType }) => {
    const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
    URL.revokeObjectURL(url);
};
