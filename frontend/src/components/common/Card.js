import { View } from "react-native";

/** A rounded surface. It clips its content, which also hides the separator above its first Row. */
export const Card = ({ isTinted = false, className = "", ...viewProps }) => (
    <View
        className={`overflow-hidden rounded-card ${isTinted ? "bg-accent-soft" : "bg-card"} ${className}`}
        {...viewProps}
    />
);
