import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

const CHARSET_PATTERN = /;\s*charset\s*=\s*["']?([^\s"';,]+)/i;

/**
 * Decodes `bytes` by their BOM, else the `contentType` charset, else the document's declaration, else as UTF-8. The
 * declaration must be within the first `maxDeclarationBytes`.
 */
export const decodeText = (bytes, contentType, maxDeclarationBytes = 1024) =>
    legacyHookDecode(
        bytes,
        getEncoding(bytes, {
            transportLayerEncodingLabel: contentType?.match(CHARSET_PATTERN)?.[1],
            defaultEncoding: "utf-8",
            maxBytes: maxDeclarationBytes,
        }),
    );
