import { View } from "react-native";
import { usePagedItems } from "../../../hooks/usePagedItems";
import { useNewEpisodes } from "../../../hooks/usePlayback";
import { formatCount } from "../../../utils/formatNumber";
import { SectionHeader } from "../../common/SectionHeader";
import { EpisodeRow } from "../EpisodeRow";
import { PagingButton } from "../PagingButton";

const INITIAL_EPISODE_COUNT = 3;

export const NewEpisodes = ({ onOpen, onOpenMenu }) => {
    const items = useNewEpisodes();
    const paging = usePagedItems(items, INITIAL_EPISODE_COUNT);
    if (items.length === 0) return null;

    return (
        <View testID="new-episodes">
            <SectionHeader title="New episodes" detail={formatCount(items.length)} className="px-4" />
            {paging.visibleItems.map((item) => (
                <EpisodeRow key={item.key} itemKey={item.key} onOpen={onOpen} onOpenMenu={onOpenMenu} />
            ))}
            <PagingButton paging={paging} listLabel="new episodes" />
        </View>
    );
};
