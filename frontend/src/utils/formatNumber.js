const BYTE_UNITS = ["B", "KB", "MB", "GB", "TB"];
const integerFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });

/** "1,204". */
export const formatCount = (count) => integerFormat.format(count);

/** "1 feed" or "1,204 feeds". */
export const formatQuantity = (count, singularNoun, pluralNoun = `${singularNoun}s`) =>
    `${formatCount(count)} ${count === 1 ? singularNoun : pluralNoun}`;

/** "512 B", "4.2 MB" or "74 MB", in the decimal units that iOS and Android use. */
export const formatBytes = (byteCount) => {
    let value = byteCount;
    let unitIndex = 0;
    while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
        value /= 1000;
        unitIndex += 1;
    }
    return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
};
