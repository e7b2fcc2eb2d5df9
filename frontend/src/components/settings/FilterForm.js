import { Controller, useForm } from "react-hook-form";
import { View } from "react-native";
import { useServices } from "../../hooks/AppContext";
import { FIELD_RULES } from "../../services/library/fieldRules";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { FormTextField } from "../common/FormTextField";
import { SegmentedControl } from "../common/SegmentedControl";

const FIELD_OPTIONS = [
    { value: "both", label: "Anywhere" },
    { value: "title", label: "Titles" },
    { value: "body", label: "Text" },
];

export const FilterForm = () => {
    const { filters } = useServices();
    const { control, handleSubmit, reset, setError, formState } = useForm({
        defaultValues: { term: "", field: "both" },
    });

    const submitForm = handleSubmit(async ({ term, field }) => {
        try {
            await filters.addFilter({ term, matchTitle: field !== "body", matchBody: field !== "title" });
            reset({ term: "", field });
        } catch (error) {
            setError("term", { message: getErrorMessage(error) });
        }
    });

    return (
        <Card>
            <View className="gap-3 p-4">
                <FormTextField
                    control={control}
                    name="term"
                    label="Word or phrase to hide"
                    rules={{ validate: FIELD_RULES.filterTerm }}
                    autoCapitalize="none"
                    enterKeyHint="done"
                    onSubmitEditing={submitForm}
                />
                <Controller
                    control={control}
                    name="field"
                    render={({ field: { value, onChange } }) => (
                        <SegmentedControl
                            label="Where to look"
                            options={FIELD_OPTIONS}
                            value={value}
                            onChange={onChange}
                        />
                    )}
                />
                <Button label="Add filter" icon="add" isLoading={formState.isSubmitting} onPress={submitForm} />
            </View>
        </Card>
    );
};
