import { useCallback } from "react";
import { cleanLinkUrl } from "../services/content/cleanUrl";
import { useAdapters } from "./AppContext";
import { useAction } from "./useAction";

/** Returns `openLink(url)`, which opens an http, https or mailto `url` without its tracking parameters. */
export const useOpenLink = () => {
    const { linking } = useAdapters();
    const runAction = useAction();

    return useCallback(
        (url) => {
            const cleanUrl = cleanLinkUrl(url);
            if (cleanUrl) runAction(() => linking.openUrl(cleanUrl));
        },
        [linking, runAction],
    );
};
