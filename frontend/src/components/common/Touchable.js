import { Pressable } from "react-native";

const FEEDBACK_CLASSES = { highlight: "active:bg-pressed", fade: "active:opacity-60" };

/** The base of every control. Use `feedback="highlight"` on transparent rows and "fade" on filled shapes. */
export const Touchable = ({
    role = "button",
    label,
    feedback = "fade",
    isDisabled = false,
    className = "",
    ...pressableProps
}) => (
    <Pressable
        role={role}
        aria-label={label}
        disabled={isDisabled}
        className={`${isDisabled ? "opacity-40" : "opacity-100"} ${FEEDBACK_CLASSES[feedback]} ${className}`}
        {...pressableProps}
    />
);
