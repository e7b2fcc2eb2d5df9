import { guardWrite } from "../storage/guardWrite";

const getSecretKey = (feedId) => `feed-credentials.${feedId}`;

/** Binds `login` to the origin of `url`, the only one that it is ever sent to. */
export const bindLogin = (login, url) => (login ? { ...login, origin: new URL(url).origin } : null);

/** Keeps the `{ origin, username, password }` of password-protected feeds in the device's secure storage. */
export const createCredentials = ({ adapters: { secretStorage } }) => ({
    getCredentials: async (feed) =>
        feed?.hasCredentials ? JSON.parse(await secretStorage.getSecret(getSecretKey(feed.id))) : null,
    /** Stores `credentials`, or deletes the stored ones when it is null. */
    setCredentials: (feedId, credentials) => {
        const key = getSecretKey(feedId);
        return guardWrite(
            key,
            credentials ? secretStorage.setSecret(key, JSON.stringify(credentials)) : secretStorage.deleteSecret(key),
        );
    },
});
