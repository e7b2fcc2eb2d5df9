import { useSettingState } from "../../../hooks/useSettings";
import { Card } from "../../common/Card";
import { SwitchRow } from "../../common/SwitchRow";

const SettingSwitch = ({ name, ...rowProps }) => {
    const [value, setValue] = useSettingState(name);
    return <SwitchRow value={value} onValueChange={setValue} {...rowProps} />;
};

export const DownloadSettings = () => (
    <Card>
        <SettingSwitch name="downloadOnWifiOnly" title="Wi-Fi only" subtitle="Don't download on mobile data" />
        <SettingSwitch name="downloadQueue" title="Download the queue" subtitle="Keep queued episodes offline" />
        <SettingSwitch
            name="deleteDownloadWhenPlayed"
            title="Delete when played"
            subtitle="Free up space as you listen"
        />
    </Card>
);
