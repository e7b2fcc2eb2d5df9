import { IconTile } from "../common/IconTile";
import { Row } from "../common/Row";
import { Section } from "../common/Section";

const ADDRESS_KINDS = [
    { icon: "globe-outline", tint: "blue", title: "A website", subtitle: "Dogear finds its feeds for you" },
    { icon: "logo-rss", tint: "orange", title: "A feed", subtitle: "RSS, Atom or JSON Feed" },
    { icon: "headset-outline", tint: "violet", title: "A podcast", subtitle: "Its public or private RSS link" },
];

export const AddressExamples = () => (
    <Section title="What you can add">
        {ADDRESS_KINDS.map(({ icon, tint, ...rowProps }) => (
            <Row key={icon} leading={<IconTile icon={icon} tint={tint} size={36} />} {...rowProps} />
        ))}
    </Section>
);
