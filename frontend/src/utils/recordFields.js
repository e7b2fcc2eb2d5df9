/** Returns the fields of `record` that `fieldNames` lists and that are defined. */
export const pickFields = (record, fieldNames) =>
    Object.fromEntries(fieldNames.filter((name) => record[name] !== undefined).map((name) => [name, record[name]]));

/** True when `previous` and `next`, either of which may be absent, differ in one of `fieldNames`. */
export const hasChangedFields = (previous, next, fieldNames) =>
    fieldNames.some((name) => previous?.[name] !== next?.[name]);
