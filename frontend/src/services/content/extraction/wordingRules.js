// Wording that marks a line as something other than the article, in the languages that feeds use most.

const joinAlternatives = (alternatives) => `(?:${alternatives.join("|")})`;
const LEADING_SYMBOLS = "^[^\\p{L}\\p{N}]*";
const createPattern = (alternatives) => new RegExp(joinAlternatives(alternatives), "i");
const createPrefixPattern = (alternatives) => new RegExp(LEADING_SYMBOLS + joinAlternatives(alternatives), "iu");
const createLinePattern = (alternatives) =>
    new RegExp(`${LEADING_SYMBOLS}${joinAlternatives(alternatives)}[^\\p{L}\\p{N}]*$`, "iu");

/** Whole lines that are controls or labels. */
export const CONTROL_LINE_PATTERN = createLinePattern([
    "advertisements?|advert|ad|sponsored(?: \\w+)?|anzeige|werbung|publicité|publicidade?|pubblicità|reklama|реклама",
    "(?:story |article |content )?continues? (?:below|after|reading).*|scroll (?:down )?to continue.*",
    "share(?: (?:this|on|it|via|article|story)\\b.*)?|sharing is caring|tweet|pin it|print|e-?mail|copy link",
    "teilen(?: mit)?|drucken|gefällt mir|partager|compartir|compartilh(?:e|ar)|condividi|поделиться",
    "like this|loading|wird geladen|(?:\\d+ |no )?comments?|back to top|nach oben|tags|text size",
    "close|next|previous|prev|enlarge|(?:hide|show|toggle) caption|(?:image |photo )?\\d+ (?:of|von|de) \\d+",
    "\\d+ min(?:ute)?s? read|(?:reading time|lesezeit|temps de lecture|tie?mpo de le[ci]tura).*",
    "(?:photo(?:graph)?|image|foto|bild)s?(?: credits?:?| by| source:| ?:) .*|getty images",
]);

/** Openings of lines that point to other pages. */
export const CROSS_REFERENCE_PATTERN = createPrefixPattern([
    "related(?: [a-z]+)?\\s*(?::|$)|read (?:more|also|next)|also (?:read|see|on)|see (?:also|more)",
    "don.t miss|must read",
    "(?:more|watch|read|trending|recommended|previous|next|up next|earlier)\\s*[:|]|you (?:may|might) (?:also|like)",
    "click here|sign up|subscribe|follow (?:us|me|@)|like us on|join (?:us on|our)|download (?:the|our) .*app",
    "tags?\\s*:|tagged|filed under|posted (?:in|by|on)|categor(?:y|ies)\\s*:|this entry was posted",
    "lesen sie (?:auch|mehr|hier)|auch (?:interessant|lesen)|mehr (?:zum thema|dazu)|schlagw[oö]rte?r?",
    "kategorien?\\s*:",
    "dieser (?:beitrag|eintrag) wurde|veröffentlicht (?:in|unter|am)|folge(?:n sie)? uns",
    "(?:[àa] )?(?:lire|voir) (?:aussi|également)|(?:lee|lea|leer|ver) (?:también|más)|[tl]e puede interesar",
    "(?:leia|veja) (?:também|mais)|leggi anche|lees ook|(?:czytaj|zobacz) (?:także|też|również)",
    "читайте также|baca juga",
]);

/** Headings of the sections that follow an article. */
export const TRAILER_HEADING_PATTERN = createLinePattern([
    "(?:related|recommended|similar|latest|recent|popular|trending|more|other|top)(?: \\w+){0,2} (?:posts?|articles?|stories|news|videos)",
    "related(?: content| coverage| links)?|recommended(?: for you)?|more (?:from .*|like this|on this.*)",
    "read (?:more|next)",
    "most (?:read|popular)|you (?:may|might) (?:also|like|be).*|about the authors?|share this.*|like this",
    "leave a (?:comment|reply).*|(?:\\d+ |top |reader )?(?:comments|kommentare|commentaires|coment[aá]rios)",
    '(?:\\d+|one) (?:comments?|responses?|replies|thoughts?|kommentare?|gedanken?|antworten)(?: (?:on|to|zu) [“"„].*)?',
    "(?:ähnliche|verwandte|weitere|neueste) (?:artikel|beiträge|meldungen|themen|nachrichten|posts).*",
    "mehr (?:zum thema|aus).*",
    ".{0,25}könnten? (?:sie|dich|dir|ihnen|euch) (?:auch|ebenfalls).*|über (?:den|die) autor.*",
    "schreibe einen kommentar.*",
    "sur le même (?:sujet|thème)|articles? (?:similaires|liés)",
    "(?:artículos|noticias|posts) relacionad[oa]s|.e puede interesar",
    "関連記事|相关(?:文章|阅读|新闻)|관련 ?기사",
]);

/** Requests that sites append to every article. An article may also discuss them, so the line must contain a link. */
export const APPEAL_PATTERN = createPattern([
    "newsletter|subscri(?:be|ption)|sign up (?:for|to|here|now)|follow (?:us|me|him|her|them|\\S+ (?:\\S+ )?on)\\b",
    "on (?:twitter|facebook|instagram) (?:at |@)|twitter\\.com/\\w+\\W*$|support (?:our|us)\\b|\\bdonate\\b",
    "abonnier|unterstütze(?:n sie)? uns|abonnez|suscríb|inscreva-se",
]);

/** Contact details, credits and legal notes that sites append to every article. */
export const SIGN_OFF_PATTERN = createPattern([
    "all rights reserved|©|^copyright|copyrighted|may not be (?:published|reproduced)|affiliate (?:link|commission)",
    "can be reached|^(?:reach|contact|write to|email) .*@|contributed to this|^\\(?(?:additional )?reporting by",
    "^follow .* on (?:twitter|facebook|instagram)|(?:know|think) in the comments",
    "(?:liked?|enjoy(?:ed)?) this (?:article|story|post)",
    "alle rechte vorbehalten|tous droits|derechos reservados|direitos reservados",
]);

/** Bylines and dates above the first paragraph. */
export const BYLINE_PATTERN = createPattern([
    "^(?:by|von|par|por|di|door|written by|posted|published|(?:last )?updated|veröffentlicht|publié|publicado|autor)\\b",
    "\\d{1,2}[./-] ?\\d{1,2}[./-] ?(?:19|20)\\d\\d|(?:19|20)\\d\\d[./-]\\d{1,2}[./-]\\d",
    "\\d{1,2}(?:th|st|nd|rd)?,? (?:19|20)\\d\\d",
    "\\d\\.? (?:de )?\\S{3,10},? (?:de )?(?:19|20)\\d\\d|\\d (?:minutes?|hours?|days?) ago",
]);

/** Notices that the rest of the article is withheld. */
export const PAYWALL_PATTERN = createPattern([
    "(?:subscribe|sign in|sign up|log in|register)\\b[^.]{0,40} to (?:continue|keep|read|unlock|view the)",
    "to (?:continue|keep reading|read|view)\\b[^.]{0,40}\\b(?:subscribe|subscription|sign in|log in|register)\\b",
    "already a (?:paid )?(?:subscriber|member)\\?|reached your [^.]{0,30}limit",
    "(?:this|the full) (?:\\w+ )?(?:article|content|post|story) is [^.]{0,40}(?:subscribers|members)",
    "^(?:for )?(?:paid )?(?:subscriber|member)s?[ -]only|^(?:only|exclusive|reserved) [^.]{0,25}(?:subscribers|members)",
    "nur für abonnenten|bereits abonnent|jetzt weiterlesen|weiterlesen mit|réservée? aux abonnés|déjà abonné",
    "(?:exclusivo|solo) para (?:suscriptores|assinantes)|riservato agli abbonati",
]);

/** Consent requests and browser checks that replace the page. */
export const INTERSTITIAL_PATTERN = createPattern([
    "(?:we|our partners|this (?:web)?site) (?:also )?uses? cookies|(?:accept|reject) (?:all|cookies)",
    "value your privacy",
    "store and/or access information|enable (?:javascript|js|cookies)|(?:disable|turn off) (?:your|any) ad ?block",
    "verify(?:ing)? (?:that )?you are (?:a )?human|checking your browser|you.re not a robot",
    "javascript is (?:disabled|required)",
    "(?:verwenden|nutzen|verwendet) (?:wir )?cookies|mit werbung (?:weiter)?lesen|alle akzeptieren",
    "utilis(?:ons|e) des cookies|tout accepter|(?:utilizamos|usamos|utilizziamo i) cookie",
]);
