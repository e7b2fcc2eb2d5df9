import { useState } from "react";
import { View } from "react-native";
import { FormTextField } from "../common/FormTextField";
import { IconButton } from "../common/IconButton";

/** The "username" and "password" fields of the react-hook-form `form`. */
export const LoginFields = ({
    form,
    hint = "Stored securely on this device and sent only to this site.",
    onSubmit,
}) => {
    const [isPasswordVisible, setIsPasswordVisible] = useState(false);
    const commonProps = { control: form.control, autoCapitalize: "none", autoCorrect: false };

    return (
        <View className="gap-4">
            <FormTextField
                {...commonProps}
                name="username"
                label="Username"
                autoComplete="username"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus("password")}
            />
            <FormTextField
                {...commonProps}
                name="password"
                label="Password"
                hint={hint}
                autoComplete="current-password"
                secureTextEntry={!isPasswordVisible}
                enterKeyHint="go"
                onSubmitEditing={onSubmit}
                trailing={
                    <IconButton
                        icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
                        color="textMuted"
                        label={isPasswordVisible ? "Hide password" : "Show password"}
                        onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                    />
                }
            />
        </View>
    );
};
