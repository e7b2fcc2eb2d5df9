import { formatClockTime } from "../../utils/formatDuration";
import { joinLabelParts } from "../../utils/joinText";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";

/** One Row per chapter. `currentIndex` is -1 when none is playing. `onSelect` receives the start in seconds. */
export const ChapterList = ({ chapters, currentIndex, onSelect }) =>
    chapters.map(({ startSec, title }, index) => {
        const isCurrent = index === currentIndex;
        const startText = formatClockTime(startSec);
        return (
            <Row
                key={startSec}
                title={title}
                label={joinLabelParts([title, startText, isCurrent && "current chapter"])}
                titleColor={isCurrent ? "accentText" : "text"}
                titleWeight={isCurrent ? "semibold" : "regular"}
                hasSeparator={index > 0}
                accessory={
                    <>
                        {isCurrent && <Icon name="material:volume-high" size={18} color="accentText" />}
                        <AppText variant="secondary" color="textMuted" isTabular>
                            {startText}
                        </AppText>
                    </>
                }
                onPress={() => onSelect(startSec)}
            />
        );
    });
