import { Section } from "../common/Section";
import { DirectoryRow } from "./DirectoryRow";

export const DirectorySection = ({ title, footer, entries, showsKind = false }) =>
    entries.length > 0 && (
        <Section title={title} footer={footer}>
            {entries.map((entry) => (
                <DirectoryRow key={entry.url} entry={entry} showsKind={showsKind} />
            ))}
        </Section>
    );
