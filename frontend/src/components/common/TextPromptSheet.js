import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { Button } from "./Button";
import { FormSheet } from "./FormSheet";
import { FormTextField } from "./FormTextField";

const PromptForm = ({ initialValue = "", submitLabel = "Save", onSubmit, onClose, onDirtyChange, ...fieldProps }) => {
    const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { text: initialValue } });
    useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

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
export const TextPromptSheet = ({ isVisible, title, onClose, onHidden, ...formProps }) => (
    <FormSheet
        isVisible={isVisible}
        title={title}
        onClose={onClose}
        onHidden={onHidden}
        renderForm={(onDirtyChange) => <PromptForm onClose={onClose} onDirtyChange={onDirtyChange} {...formProps} />}
    />
);
