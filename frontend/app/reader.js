import { Redirect, useLocalSearchParams } from "expo-router";
import { DetailHeader } from "../src/components/common/DetailHeader";
import { Screen } from "../src/components/common/Screen";
import { ArticleSkeleton } from "../src/components/reader/ArticleSkeleton";
import { ReaderScreen } from "../src/components/reader/ReaderScreen";
import { useAppStatus } from "../src/hooks/useAppStatus";
import { useItem } from "../src/hooks/useLibrary";
import { isEpisode } from "../src/services/library/records";
import { getEpisodeHref } from "../src/utils/routeHrefs";

const ReaderRoute = () => {
    const { key: itemKey } = useLocalSearchParams();
    const areItemsLoaded = useAppStatus((status) => status.areItemsLoaded);
    const item = useItem(itemKey);

    if (item && isEpisode(item)) return <Redirect href={getEpisodeHref(itemKey)} />;
    if (areItemsLoaded) return <ReaderScreen key={itemKey} itemKey={itemKey} />;
    return (
        <Screen background="readerBackground" header={<DetailHeader />}>
            <ArticleSkeleton />
        </Screen>
    );
};

export default ReaderRoute;
