import { DEFAULT_SETTINGS } from "../../constants/settings";
import { createColors, DEFAULT_ACCENT_ID } from "../../constants/theme";
import { buildAppearanceCss, buildDocument } from "./page/buildDocument";
import { getArticleTitle, renderArticle } from "./renderArticle";

// At four bytes a character, the name stays under the 255-byte limit of file systems.
const MAX_FILE_NAME_LENGTH = 60;
const FILE_APPEARANCE = {
    scheme: "light",
    colors: createColors("light", DEFAULT_ACCENT_ID),
    fontSize: DEFAULT_SETTINGS.fontSize,
};

/** Reads an item's stored content and offline images and renders them, for the Reader or as a file. */
export const createArticleRenderer = ({ library, fullText, offlineImages }) => {
    /** `options` are those of `renderArticle`, and `prefersFeedText`. */
    const renderItem = async (item, { prefersFeedText, ...options } = {}) => {
        const [content, resolveImageUrl] = await Promise.all([
            fullText.readContent(item, { prefersFeedText }),
            offlineImages.loadImageResolver(item.key),
        ]);
        return renderArticle({ item, feed: library.feeds.get(item.feedId), content, resolveImageUrl, ...options });
    };

    /** Returns the argument of `sharing.shareFile`: an HTML document under the Reader's security policy. */
    const buildFile = async (item, { prefersFeedText } = {}) => {
        const title = getArticleTitle(item);
        const bodyHtml = await renderItem(item, { prefersFeedText, isStandalone: true });
        return {
            fileName: `${Array.from(title).slice(0, MAX_FILE_NAME_LENGTH).join("").trim()}.html`,
            mimeType: "text/html",
            text: buildDocument({
                variant: "file",
                title,
                appearanceCss: buildAppearanceCss(FILE_APPEARANCE),
                bodyHtml,
            }),
        };
    };

    return { renderItem, buildFile };
};
