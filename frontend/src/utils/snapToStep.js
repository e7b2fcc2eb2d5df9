/** Returns the multiple of `step` from `min` that is nearest to `value`, clamped to [min, max]. */
export const snapToStep = (value, { min, max, step }) => {
    const snappedValue = min + Math.round((value - min) / step) * step;
    // Rounding removes the binary representation error of fractional steps, as in 0.5 + 7 * 0.1.
    return Math.min(max, Math.max(min, Number(snappedValue.toFixed(6))));
};
