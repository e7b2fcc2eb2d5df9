export const FOOD_FEEDS = [
    {
        title: "Bon Appétit",
        url: "https://www.bonappetit.com/feed/rss",
        kind: "article",
        description: "Recipes, techniques and food culture",
    },
    {
        title: "Eater",
        url: "https://www.eater.com/rss/index.xml",
        kind: "article",
        description: "Restaurants and dining culture",
    },
    {
        title: "The Kitchn",
        url: "https://www.thekitchn.com/main.rss",
        kind: "article",
        description: "Home cooking and kitchen advice",
    },
    {
        title: "The New York Times: Food",
        url: "https://rss.nytimes.com/services/xml/rss/nyt/DiningandWine.xml",
        kind: "article",
        description: "Recipes, restaurant reviews and food news",
    },
    {
        title: "Smitten Kitchen",
        url: "https://smittenkitchen.com/feed/atom/",
        kind: "article",
        description: "Home recipes from a small New York kitchen",
    },
    {
        title: "Budget Bytes",
        url: "https://www.budgetbytes.com/feed/",
        kind: "article",
        description: "Low-cost recipes with prices per serving",
    },
    {
        title: "David Lebovitz",
        url: "https://www.davidlebovitz.com/feed/",
        kind: "article",
        description: "Recipes and stories from Paris",
    },
    {
        title: "Love and Lemons",
        url: "https://www.loveandlemons.com/feed/",
        kind: "article",
        description: "Seasonal vegetarian recipes",
    },
    {
        title: "Gastropod",
        url: "https://feeds.megaphone.fm/VMP6255701211",
        kind: "podcast",
        description: "Food through science and history",
    },
    {
        title: "The Food Programme",
        url: "https://podcasts.files.bbci.co.uk/b006qnx3.rss",
        kind: "podcast",
        description: "BBC Radio 4 investigates what we eat",
    },
    {
        title: "The Sporkful",
        url: "https://feeds.simplecast.com/n91GPFY5",
        kind: "podcast",
        description: "Conversations about food and the people who eat it",
    },
    {
        title: "The Splendid Table",
        url: "https://feeds.publicradio.org/public_feeds/the-splendid-table",
        kind: "podcast",
        description: "Public radio’s show on cooking and eating",
    },
];
