import { createNameSet } from "../html/tags";

/** What an element's tag, role, class or id says about its content. */
export const Hint = {
    NONE: "none",
    // The article's body, or a container of it.
    BODY: "body",
    // The caption of an image.
    CAPTION: "caption",
    // Small controls and metadata. The same words also appear on layout wrappers, so long prose overrides this hint.
    PERIPHERAL: "peripheral",
    // Never part of the article, however much prose it holds.
    UNRELATED: "unrelated",
};

export const UNRELATED_TAGS = createNameSet("nav footer");
export const PERIPHERAL_TAGS = createNameSet("aside menu fieldset form");
export const UNRELATED_ROLES = createNameSet(
    "alert alertdialog banner complementary contentinfo dialog menu menubar navigation search toolbar tooltip",
);
export const PERIPHERAL_ITEM_PROPERTIES = createNameSet(
    "author creator datePublished dateModified keywords publisher breadcrumb articleSection",
);

/** Class names that describe a state or a taxonomy term, not the element: "has-sidebar", "tag-cookies". */
export const MODIFIER_CLASS_PATTERN =
    /^(?:has|no|not|is|with|without|tag|category|format|status|type|topic|js-has)[-_]|[-_](?:has|no|with|without)[-_]|[:[]/;

/** Matched inside lower-case class names and ids. */
export const UNRELATED_NAME_PATTERN = new RegExp(
    [
        "comment(?!ary)|kommentar|comentario|disqus|replies",
        "related|recommend|recirc|read-?next|more-?(?:stories|articles|news|posts|from)|popular|trending|most-?read",
        "outbrain|taboola|yarpp|teaser-?list|(?<!s)ticker|breaking-?news",
        "cookie|consent|gdpr|newsletter|breadcrumb|footer|navbar|navigation",
        "author[-_]*(?:bio|box|info|desc|about|profile|card|details)|about[-_]*(?:the[-_]*)?author",
    ].join("|"),
);
export const PERIPHERAL_NAME_PATTERN = new RegExp(
    [
        "share|sharing|social|addthis|subscri|sign-?up|donat|advert|sponsor|adsense|adsby|werbung|anzeige",
        "sidebar|byline|dateline|timestamp|pagina|toolbar|masthead|disclaimer|copyright|postmeta|feedback",
        "screen-?reader|sr-only|visually-?hidden|skip-?link|no-?print|nocontent|editsection|headerlink",
        "read-?more|see-?also|reading-?time|notification|boilerplate",
        // Page builders call every block of content a widget, after their own prefix.
        "^widget",
    ].join("|"),
);

/** Matched against whole words of class names and ids, because they are common inside other words. */
export const PERIPHERAL_WORDS = createNameSet(`
    ad ads author authors autor banner bio btn button categories control controls counter credit credits cta date dfp
    follow likes login menu meta metadata modal nav next overlay pager popup prev previous print promo rail rating
    search signin tags tools tooltip
`);

export const BODY_NAME_PATTERN =
    /(?:article|entry|post|story|news|blog)[-_]*(?:body|content|text)|(?:body|rich)[-_]*(?:text|copy)|content[-_]*body/;

/** Targets of share buttons. */
export const SHARE_URL_PATTERN =
    /^whatsapp:|^mailto:\?|facebook\.com\/(?:share|dialog)|\.com\/(?:intent\/(?:tweet|post)|share|submit|pin\/create|send)\b|[?&]share=/;

export const CAPTION_NAME_PATTERN = /caption|cutline|bildunterschrift|legende/;

export const TITLE_NAME_PATTERN = /title|titel|titulo|titre|headline/i;

/** The summary that many sites print between the headline and the body. */
export const LEAD_PARAGRAPH_NAME_PATTERN = /lead|intro|standfirst|teaser|chapo|vorspann|einleitung|abstract|excerpt/i;

/** Markup of embedded posts, which is article content whatever its class names say. */
export const EMBEDDED_CONTENT_PATTERN = /twitter-tweet|instagram-media|embed/;

export const FOOTNOTE_PATTERN = /footnote|endnote/;
