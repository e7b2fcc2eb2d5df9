import { useServices } from "../../hooks/AppContext";
import { usePlayback } from "../../hooks/usePlayback";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { Banner } from "../common/Banner";

/** Shows why the episode `itemKey` failed to play. Renders nothing otherwise. */
export const PlaybackErrorBanner = ({ itemKey, className }) => {
    const { playback } = useServices();
    const error = usePlayback((state) => (state.itemKey === itemKey ? state.error : null));
    if (!error) return null;

    return (
        <Banner
            tone="danger"
            message={getErrorMessage(error)}
            action={{ label: "Retry", onPress: () => playback.retry() }}
            className={className}
        />
    );
};
