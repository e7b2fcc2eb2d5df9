import { BUSINESS_FEEDS } from "./directoryFeeds/business";
import { CULTURE_FEEDS } from "./directoryFeeds/culture";
import { DESIGN_FEEDS } from "./directoryFeeds/design";
import { FOOD_FEEDS } from "./directoryFeeds/food";
import { GAMING_FEEDS } from "./directoryFeeds/gaming";
import { NEWS_FEEDS } from "./directoryFeeds/news";
import { PROGRAMMING_FEEDS } from "./directoryFeeds/programming";
import { SCIENCE_FEEDS } from "./directoryFeeds/science";
import { SPORTS_FEEDS } from "./directoryFeeds/sports";
import { TECHNOLOGY_FEEDS } from "./directoryFeeds/technology";

/**
 * The bundled Discover directory, in display order. `iconName` is an Ionicons glyph, and each feed is
 * `{ title, url, kind: "article" | "podcast", description }`.
 */
export const DIRECTORY_TOPICS = [
    { id: "news", title: "News", iconName: "newspaper-outline", feeds: NEWS_FEEDS },
    { id: "technology", title: "Technology", iconName: "hardware-chip-outline", feeds: TECHNOLOGY_FEEDS },
    { id: "science", title: "Science", iconName: "flask-outline", feeds: SCIENCE_FEEDS },
    { id: "sports", title: "Sports", iconName: "football-outline", feeds: SPORTS_FEEDS },
    { id: "design", title: "Design", iconName: "color-palette-outline", feeds: DESIGN_FEEDS },
    { id: "business", title: "Business", iconName: "briefcase-outline", feeds: BUSINESS_FEEDS },
    { id: "culture", title: "Culture", iconName: "film-outline", feeds: CULTURE_FEEDS },
    { id: "food", title: "Food", iconName: "restaurant-outline", feeds: FOOD_FEEDS },
    { id: "gaming", title: "Gaming", iconName: "game-controller-outline", feeds: GAMING_FEEDS },
    { id: "programming", title: "Programming", iconName: "code-slash-outline", feeds: PROGRAMMING_FEEDS },
];
