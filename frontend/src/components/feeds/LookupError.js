import { useRouter } from "expo-router";
import { getScopeHref } from "../../utils/listScope";
import { Pill } from "../common/Pill";
import { FeedNotice } from "./FeedNotice";
import { describeSourceError } from "./sourceFields";

/** The failure of Add Feed's lookup. An existing subscription is not an error, and links to its feed. */
export const LookupError = ({ error, hasLogin }) => {
    const router = useRouter();
    const description = describeSourceError(error, hasLogin);

    if (error.code !== "already-subscribed") {
        const isLoginMissing = error.code === "password-required" && !hasLogin;
        return <FeedNotice tone={isLoginMissing ? "warning" : "danger"} {...description} />;
    }
    return (
        <FeedNotice tone="neutral" {...description}>
            <Pill
                label="Open feed"
                onPress={() => router.replace(getScopeHref("/items", { type: "feed", id: error.feedId }))}
            />
        </FeedNotice>
    );
};
