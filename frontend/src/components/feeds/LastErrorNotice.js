import { useFeedRetry } from "../../hooks/useFeedRetry";
import { Pill } from "../common/Pill";
import { FeedNotice } from "./FeedNotice";

export const LastErrorNotice = ({ feed, onEditSource }) => {
    const retryProps = useFeedRetry(feed);
    const isLoginRequired = feed.lastErrorCode === "password-required";

    return (
        <FeedNotice tone="warning" title="Couldn't refresh" message={feed.lastError}>
            {isLoginRequired && <Pill label="Enter password" variant="raised" onPress={onEditSource} />}
            <Pill label="Retry" variant="raised" {...retryProps} />
            {!isLoginRequired && <Pill label="Change address" variant="raised" onPress={onEditSource} />}
        </FeedNotice>
    );
};
