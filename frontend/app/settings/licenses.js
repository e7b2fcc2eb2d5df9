import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { AppText } from "../../src/components/common/AppText";
import { DetailHeader } from "../../src/components/common/DetailHeader";
import { Row } from "../../src/components/common/Row";
import { Screen } from "../../src/components/common/Screen";
import { Sheet } from "../../src/components/common/Sheet";
import notices from "../../src/constants/generated/licenses.json";

const LicensesRoute = () => {
    const [openNotice, setOpenNotice] = useState(null);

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
                        onPress={() => setOpenNotice(notice)}
                    />
                )}
            />
            <Sheet isVisible={openNotice !== null} title={openNotice?.name} onClose={() => setOpenNotice(null)}>
                <AppText variant="caption" color="textSecondary" selectable>
                    {openNotice?.text}
                </AppText>
            </Sheet>
        </Screen>
    );
};

export default LicensesRoute;
