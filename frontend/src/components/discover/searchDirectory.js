import { DIRECTORY_TOPICS } from "../../constants/directory";
import { createQueryMatcher, normalizeForMatching } from "../../services/search/matchText";

/** Returns the directory entries whose title, description or topic contain every word of `query`, titles first. */
export const searchDirectory = (query) => {
    const matchesQuery = createQueryMatcher(query);
    const entries = DIRECTORY_TOPICS.flatMap((topic) =>
        topic.feeds.filter((entry) =>
            matchesQuery(normalizeForMatching(`${entry.title} ${entry.description} ${topic.title}`)),
        ),
    );
    const titleMatches = entries.filter((entry) => matchesQuery(normalizeForMatching(entry.title)));
    return [...new Set([...titleMatches, ...entries])];
};
