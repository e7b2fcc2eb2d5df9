import { useState } from "react";
import { OptionPickerSheet } from "./OptionPickerSheet";
import { Row } from "./Row";

/** A Row that shows the selected option and opens an OptionPickerSheet. */
export const PickerRow = ({ title, options, value, onChange, ...rowProps }) => {
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find((option) => option.value === value);

    return (
        <>
            <Row title={title} value={selectedOption?.label} hasChevron onPress={() => setIsOpen(true)} {...rowProps} />
            <OptionPickerSheet
                isVisible={isOpen}
                title={title}
                options={options}
                value={value}
                onChange={onChange}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
};
