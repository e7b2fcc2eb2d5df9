import { useEffect, useState } from "react";
import { summarizeHtml } from "../services/content/summarizeHtml";
import { findSnippet } from "../services/search/highlightText";
import { useServices } from "./AppContext";

/** Returns the excerpt for the row of `item`: the text around the first match of `query`, else the item's summary. */
export const useSearchExcerpt = (item, query) => {
    const { fullText, library } = useServices();
    const [bodyMatch, setBodyMatch] = useState(null);
    const summarySnippet = query ? findSnippet(item.summary, query) : null;
    const needsBody = Boolean(query) && summarySnippet === null && findSnippet(item.title, query) === null;
    const itemKey = item.key;

    useEffect(() => {
        if (!needsBody) return undefined;
        let isCurrent = true;
        const loadSnippet = async () => {
            const { html, baseUrl } = await fullText.readContent(library.items.get(itemKey));
            if (!isCurrent) return;
            setBodyMatch({ itemKey, query, snippet: findSnippet(summarizeHtml(html, baseUrl).text, query) });
        };
        // The summary remains a valid excerpt when the article's file cannot be read.
        loadSnippet().catch(() => {});
        return () => {
            isCurrent = false;
        };
    }, [fullText, library, itemKey, query, needsBody]);

    const isBodyMatchCurrent = bodyMatch?.itemKey === itemKey && bodyMatch.query === query;
    return summarySnippet ?? (isBodyMatchCurrent ? bodyMatch.snippet : null) ?? item.summary;
};
