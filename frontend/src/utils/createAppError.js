/**
 * Creates an error that callers classify by `code`. `message` is technical; `getErrorMessage` maps the code to the
 * text that users see.
 */
export const createAppError = (code, message, details = {}) =>
    Object.assign(new Error(message), { isAppError: true, code, ...details });
