import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ErrorState } from "../common/ErrorState";

/** A full-screen ErrorState that renders without a navigator. */
export const RecoveryScreen = (errorStateProps) => {
    const insets = useSafeAreaInsets();

    return (
        <View
            role="main"
            className="flex-1 bg-background"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
            <ErrorState {...errorStateProps} />
        </View>
    );
};
