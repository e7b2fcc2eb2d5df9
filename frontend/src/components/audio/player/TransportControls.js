import { View } from "react-native";
import { SKIP_BACK_SEC, SKIP_FORWARD_SEC } from "../../../constants/playback";
import { useQueue } from "../../../hooks/usePlayback";
import { useTransportControls } from "../../../hooks/useTransportControls";
import { IconButton } from "../../common/IconButton";
import { PlayButton } from "../PlayButton";
import { SleepTimerButton } from "./SleepTimerButton";

const SKIP_BUTTON_SIZES = { size: 52, iconSize: 32 };

export const TransportControls = ({ item }) => {
    const { skipBack, skipForward, skipToNext } = useTransportControls();
    const hasNextEpisode = useQueue().length > 0;

    return (
        <View className="-mx-2 flex-row items-center justify-between">
            <SleepTimerButton />
            <IconButton
                icon={`material:rewind-${SKIP_BACK_SEC}`}
                label={`Back ${SKIP_BACK_SEC} seconds`}
                onPress={skipBack}
                {...SKIP_BUTTON_SIZES}
            />
            <PlayButton item={item} size={64} isTitleInLabel={false} />
            <IconButton
                icon={`material:fast-forward-${SKIP_FORWARD_SEC}`}
                label={`Forward ${SKIP_FORWARD_SEC} seconds`}
                onPress={skipForward}
                {...SKIP_BUTTON_SIZES}
            />
            <IconButton
                icon="material:skip-next"
                iconSize={28}
                color="textSecondary"
                label="Next episode"
                isDisabled={!hasNextEpisode}
                onPress={skipToNext}
            />
        </View>
    );
};
