// Names shared by the preview page, its service worker and its server.
export const CONFIG_PATH = "/__preview/config";
export const PROXY_PATH = "/__preview/proxy";
export const FILES_PATH = "/__preview/files";
export const SERVICE_WORKER_PATH = "/service-worker.js";

// A browser hides redirects and refuses some request headers, so the URL, status and headers of the proxied exchange
// travel as JSON in this header, in both directions.
export const ENVELOPE_HEADER = "x-preview-envelope";

export const encodeEnvelope = (envelope) => encodeURIComponent(JSON.stringify(envelope));
export const decodeEnvelope = (text) => JSON.parse(decodeURIComponent(text));
