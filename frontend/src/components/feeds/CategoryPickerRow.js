import { useState } from "react";
import { useController } from "react-hook-form";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useCategories } from "../../hooks/useLibrary";
import { FIELD_RULES } from "../../services/library/fieldRules";
import { OptionPickerSheet } from "../common/OptionPickerSheet";
import { Row } from "../common/Row";
import { TextPromptSheet } from "../common/TextPromptSheet";

const NO_CATEGORY = { value: null, label: "Uncategorized" };

/** The form field "categoryName": a name, or null. A new name becomes a category only when the form is saved. */
export const CategoryPickerRow = ({ control }) => {
    const {
        field: { value, onChange },
    } = useController({ control, name: "categoryName" });
    const categories = useCategories();
    const [visibleSheet, setVisibleSheet] = useState(null);
    const { deferAction, runDeferredAction } = useDeferredAction();

    const names = new Set([...categories.map(({ name }) => name), value].filter(Boolean));
    const options = [NO_CATEGORY, ...[...names].map((name) => ({ value: name, label: name }))];
    const closeSheet = () => setVisibleSheet(null);
    const promptForName = () => {
        deferAction(() => setVisibleSheet("prompt"));
        closeSheet();
    };

    return (
        <>
            <Row
                title="Category"
                value={value ?? NO_CATEGORY.label}
                hasChevron
                onPress={() => setVisibleSheet("picker")}
            />
            <OptionPickerSheet
                isVisible={visibleSheet === "picker"}
                title="Category"
                options={options}
                value={value}
                onChange={onChange}
                onClose={closeSheet}
                onHidden={runDeferredAction}
            >
                <Row title="New category…" titleColor="accentText" titleWeight="medium" onPress={promptForName} />
            </OptionPickerSheet>
            <TextPromptSheet
                isVisible={visibleSheet === "prompt"}
                title="New category"
                label="Name"
                submitLabel="Add category"
                rules={{ validate: FIELD_RULES.categoryName }}
                onSubmit={(name) => onChange(name.trim())}
                onClose={closeSheet}
            />
        </>
    );
};
