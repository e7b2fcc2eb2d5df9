import { useAppStore, useServices } from "../../hooks/AppContext";
import { useAction } from "../../hooks/useAction";
import { useOpmlImport } from "../../hooks/useOpmlImport";
import { IconTile } from "../common/IconTile";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { Spinner } from "../common/Spinner";

export const OpmlSection = () => {
    const { opmlTransfer } = useServices();
    const runAction = useAction();
    const { importOpml, isImporting, report } = useOpmlImport();
    const hasFeeds = useAppStore("feeds", ({ feeds }) => feeds.length > 0);
    const progressText = useAppStore("refreshProgress", ({ completedCount, totalCount }) =>
        isImporting && totalCount > 0 ? `${completedCount} of ${totalCount}` : undefined,
    );

    return (
        <Section
            title="Your feed list"
            footer={report ?? "OPML is the file format that feed readers and podcast apps share."}
        >
            <Row
                title="Import OPML"
                leading={<IconTile icon="enter-outline" tint="green" />}
                value={progressText}
                accessory={isImporting && <Spinner label="Importing" />}
                isDisabled={isImporting}
                onPress={importOpml}
            />
            <Row
                title="Export OPML"
                leading={<IconTile icon="share-outline" tint="green" />}
                isDisabled={!hasFeeds}
                onPress={() => runAction(opmlTransfer.exportOpml)}
            />
        </Section>
    );
};
