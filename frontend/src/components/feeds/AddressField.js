import { FormTextField } from "../common/FormTextField";

const validateAddress = (text) => text.trim() !== "" || "Enter a web address.";

/** The form field "url". `onEdit` is called when the user changes it. */
export const AddressField = ({ onEdit, ...fieldProps }) => (
    <FormTextField
        name="url"
        rules={{ validate: validateAddress, onChange: onEdit }}
        label="Address"
        icon="link-outline"
        placeholder="example.com"
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        {...fieldProps}
    />
);
