import { localNotificationsModule } from "../../modules/local-notifications";

export const notifier = {
    /** Resolves to whether notifications are allowed, after asking the user if the system still permits that. */
    requestPermission: () => localNotificationsModule.requestPermission(),

    /** Replaces any notification with the same `id`. A tap opens `link`. Shows nothing without permission. */
    showNotification: ({ id, title, body, link }) => localNotificationsModule.showNotification(id, title, body, link),
};
