import { useCallback, useEffect, useRef, useState } from "react";
import { buildDocument } from "../services/reader/page/buildDocument";
import { buildCommandScript, parseMessage } from "../services/reader/page/messages";
import { READER_SCRIPT } from "../services/reader/page/readerScript";
import { useAction } from "./useAction";
import { useAppearanceCss } from "./useAppearanceCss";
import { useGoBack } from "./useGoBack";
import { useOpenLink } from "./useOpenLink";
import { useSetting } from "./useSettings";

const TITLE = "Article";

/**
 * Connects a reading session to the web view and returns the web view's props. The document is built once: content and
 * appearance arrive as commands, because a new `html` would reload the page and lose the position.
 */
export const useReaderPage = ({ session, fontCss, onOpenImage }) => {
    const webViewRef = useRef(null);
    const runAction = useAction();
    const goBack = useGoBack();
    const openLink = useOpenLink();
    const appearanceCss = useAppearanceCss(useSetting("fontSize"));
    const [html] = useState(() =>
        buildDocument({ variant: "reader", title: TITLE, appearanceCss, fontCss, bodyHtml: "<main></main>" }),
    );

    const sendCommand = useCallback((name, argument) => {
        webViewRef.current?.injectScript(buildCommandScript(name, argument));
    }, []);
    useEffect(() => session.connectPage(sendCommand), [session, sendCommand]);
    useEffect(() => sendCommand("setAppearance", { css: appearanceCss }), [appearanceCss, sendCommand]);

    const handleMessage = (text) => {
        const message = parseMessage(text);
        if (!message) return;
        if (message.type === "ready") sendCommand("setAppearance", { css: appearanceCss });
        if (message.type === "link") openLink(message.url);
        else if (message.type === "image") onOpenImage(message);
        else if (message.type === "close") goBack();
        else if (message.type === "retry") runAction(() => session.showFullText(message.index));
        else runAction(() => session.handleMessage(message));
    };

    return {
        ref: webViewRef,
        html,
        injectedScript: READER_SCRIPT,
        accessibilityLabel: TITLE,
        onMessage: handleMessage,
        onOpenLink: openLink,
    };
};
