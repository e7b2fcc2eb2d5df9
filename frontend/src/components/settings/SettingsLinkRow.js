import { useRouter } from "expo-router";
import { IconTile } from "../common/IconTile";
import { Row } from "../common/Row";

export const SettingsLinkRow = ({ icon, tint, href, ...rowProps }) => {
    const router = useRouter();
    return (
        <Row
            leading={<IconTile icon={icon} tint={tint} />}
            hasChevron
            onPress={() => router.push(href)}
            {...rowProps}
        />
    );
};
