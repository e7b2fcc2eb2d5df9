import { useForm } from "react-hook-form";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { Button } from "./Button";
import { FormTextField } from "./FormTextField";
import { Sheet } from "./Sheet";

const PromptForm = ({ initialValue = "", submitLabel = "Save", onSubmit, onClose, ...fieldProps }) => {
    const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { text: initialValue } });

    const submitForm = handleSubmit(async ({ text }) => {
        try {
            await onSubmit(text);
            onClose();
        } catch (error) {
            setError("text", { message: getErrorMessage(error) });
        }
    });

    return (
        <>
            <FormTextField
                control={control}
                name="text"
                autoFocus
                enterKeyHint="done"
                submitBehavior="submit"
                onSubmitEditing={submitForm}
                {...fieldProps}
            />
            <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
        </>
    );
};

/**
 * Asks for one text value. It closes when `onSubmit(text)` resolves, and shows a rejection beside the field.
 * Remaining props go to the FormTextField.
 */
export const TextPromptSheet = ({ isVisible, title, subtitle, onClose, onHidden, ...formProps }) => (
    <Sheet isVisible={isVisible} title={title} subtitle={subtitle} onClose={onClose} onHidden={onHidden}>
        <PromptForm onClose={onClose} {...formProps} />
    </Sheet>
);
