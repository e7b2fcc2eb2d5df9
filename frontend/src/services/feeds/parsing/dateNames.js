/**
 * Prefixes of month names, without diacritics, in English, Catalan, Danish, Dutch, French, German, Indonesian, Italian,
 * Norwegian, Polish, Portuguese, Romanian, Russian, Spanish, Swedish, Turkish and Ukrainian.
 */
const MONTH_PREFIXES = [
    "jan ene gen ian sty oca янв січ",
    "feb fev lut sub фев лют",
    "mar mrz mrt maa maer мар бер",
    "apr abr avr kwi nis апр кві",
    "may mai mag mei maj мая маи тра",
    "jun juin giu iun cze haz июн чер",
    "jul juil lug iul lip tem июл лип",
    "aug ago aou ag agu sie авг сер",
    "sep set wrz eyl сен вер",
    "oct okt ott out paz eki окт жов",
    "nov noi lis kas ноя лис",
    "dec dez dic des gru ara дек гру",
];

export const MONTH_BY_PREFIX = new Map(
    MONTH_PREFIXES.flatMap((prefixes, index) => prefixes.split(" ").map((prefix) => [prefix, index + 1])),
);

/** An ambiguous abbreviation has its RFC 822 meaning (CST, PST) or its most common one (IST, BST). */
const ZONES_BY_OFFSET_HOURS = [
    [-10, "hst hast"],
    [-9, "akst hdt hadt"],
    [-8, "pst akdt pt"],
    [-7, "mst pdt mt"],
    [-6, "cst mdt ct"],
    [-5, "est cdt et cot pet"],
    [-4, "edt ast clt vet bot"],
    [-3.5, "nst"],
    [-3, "adt art brt clst uyt"],
    [-2.5, "ndt"],
    [-2, "brst"],
    [0, "gmt ut utc z wet"],
    [1, "bst cet met mez wat west"],
    [2, "cest cedt eet mest mesz cat sast"],
    [3, "eest eat msk idt trt"],
    [3.5, "irst"],
    [4, "gst msd"],
    [5, "pkt"],
    [5.5, "ist"],
    [5.75, "npt"],
    [7, "ict wib"],
    [8, "awst hkt myt pht sgt wita"],
    [9, "jst kst wit"],
    [9.5, "acst"],
    [10, "aest chst"],
    [10.5, "acdt"],
    [11, "aedt"],
    [12, "nzst"],
    [13, "nzdt"],
];

export const OFFSET_MINUTES_BY_ZONE = new Map(
    ZONES_BY_OFFSET_HOURS.flatMap(([hours, zones]) => zones.split(" ").map((zone) => [zone, hours * 60])),
);
