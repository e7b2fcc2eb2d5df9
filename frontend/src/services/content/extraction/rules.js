import { createNameSet } from "../html/tags";

/** What an element's tag, role, class or id says about its content. */
export const Hint = {
    NONE: "none",
    // The article's body, or a container of it.
    BODY: "body",
    // Small page furniture. The same words also appear on layout wrappers, so long prose overrides this hint.
    FURNITURE: "furniture",
    // Never part of the article, however much prose it holds.
    FOREIGN: "foreign",
};

export const FOREIGN_TAGS = createNameSet("nav footer");
export const FURNITURE_TAGS = createNameSet("aside address label menu fieldset");
export const FOREIGN_ROLES = createNameSet(
    "alert alertdialog banner complementary contentinfo dialog menu menubar navigation search toolbar tooltip",
);
export const FURNITURE_ITEM_PROPERTIES = createNameSet(
    "author creator datePublished dateModified keywords publisher breadcrumb articleSection",
);

/** Class names that describe a state or a taxonomy term, not the element: "has-sidebar", "tag-cookies". */
export const MODIFIER_CLASS_PATTERN =
    /^(?:has|no|not|is|with|without|tag|category|format|status|type|topic|js-has)[-_]|[-_](?:has|no|with|without)[-_]|[:[]/;

/** Matched inside lower-case class names and ids. */
export const FOREIGN_NAME_PATTERN = new RegExp(
    [
        "comment(?!ary)|kommentar|comentario|disqus|replies",
        "related|recommend|recirc|read-?next|more-?(?:stories|articles|news|posts|from)|popular|trending|most-?read",
        "outbrain|taboola|yarpp|teaser-?list",
        "cookie|consent|gdpr|newsletter|breadcrumb|footer|navbar|navigation",
        "author[-_]*(?:bio|box|info|desc|about|profile|card|details)|about[-_]*(?:the[-_]*)?author",
    ].join("|"),
);
export const FURNITURE_NAME_PATTERN = new RegExp(
    [
        "share|sharing|social|addthis|subscri|sign-?up|donat|advert|sponsor|adsense|adsby|werbung|anzeige",
        "sidebar|byline|dateline|timestamp|pagina|toolbar|masthead|disclaimer|copyright|postmeta|feedback",
        "screen-?reader|sr-only|visually-?hidden|skip-?link|no-?print|nocontent|editsection|read-?more|see-?also",
    ].join("|"),
);

/** Matched against whole words of class names and ids, because they are common inside other words. */
export const FURNITURE_WORDS = createNameSet(`
    ad ads author authors autor banner bio btn button categories credit credits cta date dfp follow likes login menu
    meta metadata modal nav next overlay pager popup prev previous print promo rail rating search signin tags tools
    tooltip widget
`);

export const BODY_NAME_PATTERN =
    /(?:article|entry|post|story|news|blog)[-_]*(?:body|content|text)|(?:body|rich)[-_]*(?:text|copy)|content[-_]*body/;

/** Markup of embedded posts and notes, which is article content whatever its class names say. */
export const EMBEDDED_CONTENT_PATTERN = /tweet|twitter-?embed|instagram|embed|footnote|endnote/;

/** Short lines that are controls or labels, in the languages of the feed directory and its neighbors. */
export const FURNITURE_TEXT_PATTERN = new RegExp(
    `^\\W*(?:${[
        "advertisement|advert|ad|sponsored|anzeige|werbung|publicité|publicidad|publicidade|pubblicità",
        "(?:story|article) continues below.*|continue reading.*|scroll (?:down )?to continue.*",
        "share(?: (?:this|on|it|via)\\b.*)?|tweet|print|e-?mail|teilen(?: mit)?|partager|compartir|compartilhe",
        "like this|loading|comments?|\\d+ comments?|leave a (?:comment|reply)|(?:back to )?top",
    ].join("|")})\\W*$`,
    "i",
);

/** Openings of lines that point to other pages. Such a line is removed when it contains a link. */
export const CROSS_REFERENCE_PATTERN = new RegExp(
    `^\\W*(?:${[
        "related|read (?:more|also|next)|also (?:read|see)|see (?:also|more)|more(?: on this)?\\s*:|don.t miss",
        "recommended|you (?:may|might) also|watch\\s*:|read\\s*:|click here|sign up|subscribe|follow (?:us|me|@)",
        "tags?\\s*:|tagged|filed under|posted (?:in|by|on)|categor(?:y|ies)\\s*:|previous\\s*:|next\\s*:",
        "lesen sie (?:auch|mehr)|auch interessant|mehr zum thema|ähnliche|schlagw[oö]rte?r?|kategorien?\\s*:",
        "(?:[àa] )?lire (?:aussi|également)|(?:lee|lea|leer|ver) (?:también|más)|(?:leia|veja) (?:também|mais)",
        "leggi anche|lees ook|czytaj (?:także|też)|читайте также",
    ].join("|")})`,
    "i",
);

/** Wording of pages that withhold the article. */
export const ACCESS_NOTICE_PATTERN = new RegExp(
    [
        "(?:subscribe|sign in|log in|register)\\b[^.]{0,40} to (?:continue|keep|read|unlock|access|view)",
        "to (?:continue|keep) reading\\b[^.]{0,40}(?:subscri|sign|log|register)|already a (?:paid )?(?:subscriber|member)",
        "(?:only (?:available )?(?:for|to)|reserved for|exclusive to|is for) (?:our |paid |paying )*(?:subscribers|members)",
        "(?:subscribers|members)[ -]only|reached your [^.]{0,30}limit",
        "(?:we|and our partners|this (?:web)?site) uses? cookies|accept (?:all )?cookies|value your privacy",
        "enable (?:javascript|js|cookies)|(?:disable|turn off) (?:your|any) ad ?block|verify (?:that )?you are (?:a )?human",
        "checking your browser|are you a robot",
        "wir (?:verwenden|nutzen) cookies|mit werbung (?:weiter)?lesen|nur für abonnenten|bereits abonnent|jetzt weiterlesen",
        "réservée? aux abonnés|déjà abonné|nous utilisons des cookies",
        "(?:exclusivo|solo) para (?:suscriptores|assinantes)|utilizamos cookies|riservato agli abbonati",
    ].join("|"),
    "i",
);
