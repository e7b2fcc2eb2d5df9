import { getErrorMessage } from "../../utils/getErrorMessage";
import { EmptyState } from "./EmptyState";

export const ErrorState = ({
    error,
    title = "Something went wrong",
    message = getErrorMessage(error),
    onRetry,
    ...emptyStateProps
}) => (
    <EmptyState
        icon="alert-circle-outline"
        tint="danger"
        title={title}
        message={message}
        action={onRetry && { label: "Try again", icon: "refresh", onPress: onRetry }}
        {...emptyStateProps}
    />
);
