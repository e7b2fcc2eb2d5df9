import { getErrorMessage } from "../../utils/getErrorMessage";

const INVALID_FEED_CODES = ["invalid-url", "unsupported-scheme", "not-a-feed", "too-large", "too-deep"];

const getErrorTitle = ({ code }) => {
    if (code === "already-subscribed") return "Already subscribed";
    if (code === "write-failed") return "Couldn't save";
    return INVALID_FEED_CODES.includes(code) ? "Not a valid feed" : "Couldn't reach site";
};

/** Returns `{ title, message }` for a failure to load a feed's address. `hasLogin` is true if a login was sent. */
export const describeSourceError = (error, hasLogin = false) => ({
    title: getErrorTitle(error),
    message:
        hasLogin && error.code === "password-required"
            ? "The site didn't accept this username and password."
            : getErrorMessage(error),
});

/** Returns the login in the form values `{ username, password }`, or undefined when both are empty. */
export const getLogin = ({ username, password }) =>
    username || password ? { username: username.trim(), password } : undefined;
