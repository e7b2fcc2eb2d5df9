import { IconTile } from "../common/IconTile";
import { Row } from "../common/Row";
import { Section } from "../common/Section";

const STATEMENTS = [
    {
        icon: "eye-off-outline",
        title: "Nothing is collected",
        subtitle:
            "Dogear has no accounts, ads, analytics or remote logs. Your library stays on this device and in its backup.",
    },
    {
        icon: "globe-outline",
        title: "Only your sources are contacted",
        subtitle:
            "Feeds, articles, images and audio come straight from the sites you follow and their media hosts. They see your IP address, but get no cookies.",
    },
    {
        icon: "shield-checkmark-outline",
        title: "Trackers are removed",
        subtitle:
            "Scripts, tracking pixels, link tags and known podcast redirects are stripped before you read or listen.",
    },
    {
        icon: "lock-closed-outline",
        title: "Sync is end-to-end encrypted",
        subtitle:
            "If you turn it on, the server can't read your data. It sees only the kind, size and time of each change.",
    },
];

export const PrivacySection = () => (
    <Section title="Privacy">
        {STATEMENTS.map(({ icon, ...text }) => (
            <Row key={icon} leading={<IconTile icon={icon} tint="green" />} {...text} />
        ))}
    </Section>
);
