import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { createAppError } from "../../../utils/createAppError";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import { ActionMenuSheet } from "../ActionMenuSheet";
import { Button } from "../Button";
import { ConfirmationDialog } from "../ConfirmationDialog";
import { PickerRow } from "../PickerRow";
import { TextPromptSheet } from "../TextPromptSheet";
import { renderComponent } from "./renderComponent";

// React commits at the end of each act(), so an animation that follows another one needs a second call.
const finishAnimations = async () => {
    await act(() => jest.advanceTimersByTimeAsync(500));
    await act(() => jest.advanceTimersByTimeAsync(500));
};

const pressAndFinishAnimations = async (name, role = "button") => {
    await fireEvent.press(screen.getByRole(role, { name }));
    await finishAnimations();
};

const DeleteFlow = ({ onDelete }) => {
    const [modalName, setModalName] = useState(null);
    const closeModal = () => setModalName(null);

    return (
        <>
            <Button label="More" onPress={() => setModalName("menu")} />
            <ActionMenuSheet
                isVisible={modalName === "menu"}
                title="Feed"
                actions={[{ label: "Remove", onPress: () => setModalName("dialog") }]}
                onClose={closeModal}
            />
            <ConfirmationDialog
                isVisible={modalName === "dialog"}
                title="Delete this feed?"
                confirmLabel="Delete"
                onConfirm={onDelete}
                onClose={closeModal}
            />
        </>
    );
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a menu action runs only after its sheet has been hidden", async () => {
    await renderComponent(<DeleteFlow />);
    await pressAndFinishAnimations("More");

    await fireEvent.press(screen.getByRole("button", { name: "Remove" }));
    expect(screen.queryByText("Delete this feed?")).toBeNull();
    await finishAnimations();

    expect(screen.queryByText("Remove")).toBeNull();
    expect(screen.getByText("Delete this feed?")).toBeOnTheScreen();
});

test.each([
    ["Delete", 1],
    ["Cancel", 0],
])("pressing %s closes the dialog and confirms %d times", async (buttonName, expectedCallCount) => {
    const onDelete = jest.fn();
    await renderComponent(<DeleteFlow onDelete={onDelete} />);
    await pressAndFinishAnimations("More");
    await pressAndFinishAnimations("Remove");

    await pressAndFinishAnimations(buttonName);

    expect(onDelete).toHaveBeenCalledTimes(expectedCallCount);
    expect(screen.queryByText("Delete this feed?")).toBeNull();
});

test("a picker row reports the selected option", async () => {
    const onChange = jest.fn();
    const options = [25, 50].map((value) => ({ value, label: `${value} items` }));
    await renderComponent(<PickerRow title="Keep" options={options} value={25} onChange={onChange} />);

    await pressAndFinishAnimations(/Keep/);
    await pressAndFinishAnimations("50 items", "radio");

    expect(onChange).toHaveBeenCalledWith(50);
});

test("a text prompt keeps its text and shows the error when submitting fails", async () => {
    const error = createAppError("write-failed", "The disk is full");
    const onClose = jest.fn();
    await renderComponent(
        <TextPromptSheet
            isVisible
            title="New category"
            label="Name"
            onSubmit={() => Promise.reject(error)}
            onClose={onClose}
        />,
    );
    await fireEvent.changeText(screen.getByLabelText("Name"), "Science");

    await pressAndFinishAnimations("Save");

    expect(screen.getByText(getErrorMessage(error))).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Science");
    expect(onClose).not.toHaveBeenCalled();
});
