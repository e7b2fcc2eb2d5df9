import { useWatch } from "react-hook-form";
import { useAdapters } from "../../hooks/AppContext";
import { useAction } from "../../hooks/useAction";
import { IconButton } from "../common/IconButton";
import { Pill } from "../common/Pill";

/** Pastes into the empty "url" field, or clears the filled one. */
export const AddressFieldAction = ({ control, onChangeText }) => {
    const { clipboard } = useAdapters();
    const runAction = useAction();
    const address = useWatch({ control, name: "url" });
    const pasteAddress = async () => onChangeText((await clipboard.getText()).trim());

    if (address === "") return <Pill label="Paste" className="mr-1" onPress={() => runAction(pasteAddress)} />;
    return (
        <IconButton
            icon="close-circle"
            iconSize={18}
            color="textMuted"
            label="Clear address"
            onPress={() => onChangeText("")}
        />
    );
};
