import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { AppText } from "../../src/components/common/AppText";
import { DetailHeader } from "../../src/components/common/DetailHeader";
import { Row } from "../../src/components/common/Row";
import { Screen } from "../../src/components/common/Screen";
import { Sheet } from "../../src/components/common/Sheet";
import notices from "../../src/constants/generated/licenses.json";

const LicensesRoute = () => {
    const [selectedNotice, setSelectedNotice] = useState(null);

    return (
        <Screen hasMiniPlayer header={<DetailHeader title="Licenses" />}>
            <FlashList
                data={notices}
                keyExtractor={(notice) => notice.name}
                renderItem={({ item: notice }) => (
                    <Row
                        title={notice.name}
                        subtitle={notice.license}
                        hasChevron
                        onPress={() => setSelectedNotice(notice)}
                    />
                )}
            />
            <Sheet
                isVisible={selectedNotice !== null}
                title={selectedNotice?.name}
                onClose={() => setSelectedNotice(null)}
            >
                <AppText variant="caption" color="textSecondary" selectable>
                    {selectedNotice?.text}
                </AppText>
            </Sheet>
        </Screen>
    );
};

export default LicensesRoute;
