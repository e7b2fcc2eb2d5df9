export const GAMING_FEEDS = [
    {
        title: "Eurogamer",
        url: "https://www.eurogamer.net/?format=rss",
        kind: "article",
        description: "Video game news and reviews from the UK",
    },
    {
        title: "GameSpot",
        url: "https://www.gamespot.com/feeds/mashup/",
        kind: "article",
        description: "Game reviews, news and trailers",
    },
    {
        title: "PC Gamer",
        url: "https://www.pcgamer.com/rss/",
        kind: "article",
        description: "PC games and hardware",
    },
    {
        title: "Polygon",
        url: "https://www.polygon.com/feed/",
        kind: "article",
        description: "Games and entertainment news and guides",
    },
    {
        title: "Kotaku",
        url: "https://kotaku.com/rss",
        kind: "article",
        description: "Gaming news, opinion and culture",
    },
    {
        title: "Nintendo Life",
        url: "https://www.nintendolife.com/feeds/news",
        kind: "article",
        description: "News about Nintendo games and consoles",
    },
    {
        title: "Xbox Wire",
        url: "https://news.xbox.com/feed/",
        kind: "article",
        description: "Official announcements from Xbox",
    },
    {
        title: "GamingOnLinux",
        url: "https://www.gamingonlinux.com/article_rss.php",
        kind: "article",
        description: "Linux and Steam Deck gaming news",
    },
    {
        title: "Triple Click",
        url: "https://feeds.simplecast.com/6WD3bDj7",
        kind: "podcast",
        description: "Three journalists discuss video games",
    },
    {
        title: "Game Scoop!",
        url: "https://feeds.megaphone.fm/gamescoop",
        kind: "podcast",
        description: "IGN’s weekly video game talk show",
    },
    {
        title: "Get Played",
        url: "https://feeds.simplecast.com/afafh2s6",
        kind: "podcast",
        description: "A comedy show about video games",
    },
    {
        title: "Play Retro",
        url: "https://feeds.acast.com/public/shows/6500f7e38c35840011fa822f",
        kind: "podcast",
        description: "A look back at classic video games",
    },
];
