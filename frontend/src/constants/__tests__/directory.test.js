import { Ionicons } from "@expo/vector-icons";
import { DIRECTORY_TOPICS } from "../directory";

const MAX_DESCRIPTION_LENGTH = 59;
const feeds = DIRECTORY_TOPICS.flatMap((topic) => topic.feeds);

test("the directory has ten topics with distinct ids", () => {
    expect(new Set(DIRECTORY_TOPICS.map((topic) => topic.id)).size).toBe(10);
});

test("every topic icon is an Ionicons glyph", () => {
    expect(DIRECTORY_TOPICS.filter((topic) => !(topic.iconName in Ionicons.glyphMap))).toEqual([]);
});

test.each(DIRECTORY_TOPICS)("$title lists both article feeds and podcasts", (topic) => {
    expect(new Set(topic.feeds.map((feed) => feed.kind))).toEqual(new Set(["article", "podcast"]));
});

test("every feed URL uses HTTPS", () => {
    expect(feeds.filter((feed) => new URL(feed.url).protocol !== "https:")).toEqual([]);
});

test("no feed URL is listed twice", () => {
    expect(new Set(feeds.map((feed) => feed.url)).size).toBe(feeds.length);
});

test("every feed has a description that fits on one line", () => {
    expect(feeds.filter(({ description }) => !description || description.length > MAX_DESCRIPTION_LENGTH)).toEqual([]);
});
