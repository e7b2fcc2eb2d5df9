// Sources and licenses of these lists are in docs/content.md.

const splitWords = (text) => text.trim().split(/\s+/);

/** Domains that serve only advertising, analytics or share buttons. Each entry also covers its subdomains. */
export const TRACKER_DOMAINS = new Set(
    splitWords(`
        2mdn.net 2o7.net 33across.com 3lift.com 4dex.io 7eer.net addthis.com addtoany.com adform.net adition.com
        adnxs.com adocean.pl adriver.ru adroll.com adsafeprotected.com adsrvr.org adswizz.com adtech.de
        advertising.com agkn.com amazon-adsystem.com amplitude.com assoc-amazon.com atdmt.com aticdn.net
        bidswitch.net bluekai.com buysellads.com buysellads.net carbonads.net casalemedia.com chartbeat.net
        clarity.ms contentsquare.net crazyegg.com creativecdn.com criteo.com criteo.net crwdcntrl.net cxense.com
        demdex.net dotomi.com doubleclick.net doubleverify.com dwin1.com emjcd.com etracker.com etracker.de
        everesttech.net exelator.com eyeota.net feedsportal.com flashtalking.com fullstory.com gemius.pl
        getclicky.com google-analytics.com googleadservices.com googlesyndication.com googletagmanager.com
        googletagservices.com gumgum.com heapanalytics.com histats.com hotjar.com id5-sync.com
        impactradius-go.com imrworldwide.com indexww.com intentiq.com ioam.de ivwbox.de krxd.net liadm.com
        lijit.com linksynergy.com mailtrack.io mathtag.com matomo.cloud media.net mediaplex.com mgid.com
        mixpanel.com mktoresp.com moatads.com mouseflow.com mxpnl.com omnitagjs.com omtrdc.net openx.net
        outbrain.com pheedo.com pubmatic.com quantcount.com quantserve.com revcontent.com rfihub.com rfihub.net
        rlcdn.com rubiconproject.com scorecardresearch.com segment.io serving-sys.com sharethis.com
        sharethrough.com simpli.fi sitemeter.com sitescout.com skimresources.com smaato.net smartadserver.com
        stackadapt.com statcounter.com taboola.com tapad.com teads.tv trackcmp.net tradedoubler.com tynt.com
        viglink.com webtrekk.net xiti.com yieldmanager.com zedo.com

        ads-twitter.com ads.linkedin.com an.yandex.ru analytics.google.com analytics.twitter.com
        api.flattr.com bat.bing.com counter.theconversation.com counter.yadro.ru cpx.golem.de ct.pinterest.com
        hm.baidu.com mc.yandex.com mc.yandex.ru met.vgwort.de p1.parsely.com
        pixel.parsely.com pixel.wp.com stats.wordpress.com stats.wp.com tr.snapchat.com track.hubspot.com
    `),
);

/** Beacons and share buttons on hosts that also serve content. Tested against the lower-case `host/path?query`. */
export const TRACKER_URL_PATTERNS = [
    /^(?:feeds\d?\.feedburner\.com|feedproxy\.google\.com)\//,
    /^[^/]+\/~(?:r\/.+\/~4|ff)\//,
    /^feeds\.wordpress\.com\/1\.0\//,
    /^(?:feedpress\.me|tracking\.feedpress\.(?:com|it))\/.*\d\.gif/,
    /^(?:assets|feeds)\.feedblitz\.com\/(?:i|~\/i)\//,
    /^(?:[^/]+\.)?medium\.com\/_\/stat/,
    /^(?:www\.)?facebook\.com\/tr\b/,
    /^blogger\.googleusercontent\.com\/tracker\//,
    /^[^/]+\.list-manage\.com\/track\//,
    /^[^/]+\/(?:wf\/open|track\/open(?:\.php)?)\?/,
    /^[^?]+\/(?:piwik|matomo)\.php\?/,
];

/** Query parameters that identify a campaign, click or recipient, in lower case. */
export const TRACKING_PARAMETERS = new Set(
    splitWords(`
        __hsfp __hssc __hstc __s _branch_match_id _ga _gl _hsenc _hsmi _openstat at_campaign at_medium
        ck_subscriber_id cmpid dclid fb_action_ids fb_action_types fb_ref fb_source fbclid gad_source gbraid gclid
        gclsrc hsctatracking igsh igshid li_fat_id maca mc_cid mc_eid mc_tc mkt_tok ml_subscriber
        ml_subscriber_hash msclkid ncid ns_campaign ns_mchannel ns_source oly_anon_id oly_enc_id pk_campaign
        pk_kwd pk_medium pk_source rb_clickid ref_src ref_url s_cid srsltid ttclid twclid vero_conv vero_id wbraid
        wickedid wprss wt.mc_id wt_mc wt_zmc xtor yclid ysclid
    `),
);

export const TRACKING_PARAMETER_PREFIXES = ["utm_", "mtm_", "itm_", "hsa_"];

/** Parameters that are tracking only in this exact letter case: `cmp` often means "compare". */
export const CASE_SENSITIVE_TRACKING_PARAMETERS = new Set(["CMP"]);
