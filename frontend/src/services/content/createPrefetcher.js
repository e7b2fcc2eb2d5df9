import pLimit from "p-limit";

import { createYielder } from "../../utils/createYielder";
import { compareNewestFirst, isCountedAsUnread } from "../library/records";
import { MIN_COMPLETE_TEXT_LENGTH } from "./createFullText";

const WORKER_COUNT = 2;
const MAX_METERED_ARTICLE_COUNT = 50;
// Storing new texts rewrites each feed's text index, so they are stored in batches.
const TEXT_BATCH_SIZE = 500;
// After one of these, the run leaves the host's other articles for later, so that it cannot occupy the workers.
const HOST_ERROR_CODES = ["timeout", "unreachable", "rate-limited"];

const getHost = (link) => link.split("/", 3)[2];

/** Fetches the full text of unread and saved excerpts ahead of reading. */
export const createPrefetcher = ({ library, connectivity, fullText, textIndex }) => {
    const { feeds, items } = library;
    const limitWorkers = pLimit(WORKER_COUNT);
    let latestRunId = 0;

    // A long item whose file is missing, as after a restore, gets its text back from the feed.
    const isUnreadExcerpt = (item) =>
        item.textLength < MIN_COMPLETE_TEXT_LENGTH && isCountedAsUnread(item) && feeds.get(item.feedId)?.isSubscribed;

    const needsPrefetch = (item) =>
        item?.fullTextState === "none" && (item.saved || isUnreadExcerpt(item)) && fullText.isExcerptOnly(item);

    const listCandidates = async () => {
        const yieldIfDue = createYielder();
        const groups = [];
        for (const feedId of items.getPartitionIds()) {
            groups.push(items.getPartition(feedId).filter(needsPrefetch));
            await yieldIfDue();
        }
        return groups.flat().sort(compareNewestFirst);
    };

    /** Fetches newest first. A later call takes over from an earlier one. */
    const prefetchArticles = async () => {
        const runId = ++latestRunId;
        const candidates = (await listCandidates()).values();
        const failedHosts = new Set();
        let fetchCount = 0;

        const canContinue = () =>
            runId === latestRunId &&
            connectivity.isOnline() &&
            !(connectivity.isMetered() && fetchCount >= MAX_METERED_ARTICLE_COUNT);

        // The workers share one iterator.
        const runWorker = async () => {
            for (const { key, link } of candidates) {
                if (!canContinue()) return;
                if (failedHosts.has(getHost(link)) || !needsPrefetch(items.get(key))) continue;
                const isBatchComplete = ++fetchCount % TEXT_BATCH_SIZE === 0;
                try {
                    await fullText.fetchFullText(key);
                } catch (error) {
                    if (error.code === "write-failed") return;
                    if (HOST_ERROR_CODES.includes(error.code)) failedHosts.add(getHost(link));
                }
                if (isBatchComplete) await textIndex.storePendingTexts();
            }
        };

        await Promise.all(Array.from({ length: WORKER_COUNT }, () => limitWorkers(runWorker)));
        await textIndex.storePendingTexts();
    };

    return { prefetchArticles };
};
