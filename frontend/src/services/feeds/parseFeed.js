import { assertFileSize } from "../../utils/assertFileSize";
import { createAppError } from "../../utils/createAppError";
import { decodeDocument } from "../xml/decodeDocument";
import { runSteps } from "../xml/runSteps";
import { assignItemIds } from "./parsing/assignItemIds";
import { detectFeedKind } from "./parsing/detectFeedKind";
import { MAX_FEED_BYTES } from "./parsing/mapItems";
import { readJsonFeed } from "./parsing/readJsonFeed";
import { readXmlFeed } from "./parsing/readXmlFeed";

export { MAX_FEED_BYTES };

function* readFeed(bytes, url, contentType) {
    assertFileSize(bytes.length, MAX_FEED_BYTES);
    const text = decodeDocument(bytes, contentType).trimStart();
    yield;
    // The content decides the format, because servers often send a wrong Content-Type.
    const feed = yield* (text.startsWith("{") ? readJsonFeed : readXmlFeed)(text, url);
    if (!feed) throw createAppError("not-a-feed", "The document is not an RSS, Atom or JSON feed");
    yield* assignItemIds(feed.items);
    return { kind: detectFeedKind(feed.items), ...feed };
}

/**
 * Parses an RSS, Atom or JSON feed into the model in docs/feed-formats.md, yielding to the event loop on large input.
 * Rejects with the code "not-a-feed", "too-large" or "too-deep".
 */
export const parseFeed = ({ bytes, url, contentType }) => runSteps(readFeed(bytes, url, contentType));
