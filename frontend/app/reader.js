import { useLocalSearchParams } from "expo-router";
import { DetailHeader } from "../src/components/common/DetailHeader";
import { Screen } from "../src/components/common/Screen";
import { ArticleSkeleton } from "../src/components/reader/ArticleSkeleton";
import { ReaderScreen } from "../src/components/reader/ReaderScreen";
import { useAppStatus } from "../src/hooks/useAppStatus";

const ReaderRoute = () => {
    const { key: itemKey } = useLocalSearchParams();
    const areItemsLoaded = useAppStatus((status) => status.areItemsLoaded);

    if (areItemsLoaded) return <ReaderScreen key={itemKey} itemKey={itemKey} />;
    return (
        <Screen background="readerBackground" header={<DetailHeader />}>
            <ArticleSkeleton />
        </Screen>
    );
};

export default ReaderRoute;
