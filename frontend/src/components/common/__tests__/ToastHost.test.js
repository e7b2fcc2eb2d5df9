import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { useAction } from "../../../hooks/useAction";
import { useToast } from "../../../hooks/useToast";
import { createAppError } from "../../../utils/createAppError";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import { Button } from "../Button";
import { ToastHost } from "../ToastHost";
import { renderComponent } from "./renderComponent";

const FEED_ERROR = createAppError("not-a-feed", "The root element is not rss, feed or RDF");

const ToastScreen = ({ onUndo }) => {
    const [hostKey, setHostKey] = useState(0);
    const { showUndo } = useToast();
    const runAction = useAction();

    return (
        <>
            <Button label="Unsave" onPress={() => showUndo("Removed from Saved", onUndo)} />
            <Button label="Subscribe" onPress={() => runAction(() => Promise.reject(FEED_ERROR))} />
            <Button label="Navigate" onPress={() => setHostKey(hostKey + 1)} />
            <ToastHost key={hostKey} />
        </>
    );
};

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("Undo runs its action and dismisses the toast", async () => {
    const onUndo = jest.fn();
    await renderComponent(<ToastScreen onUndo={onUndo} />);
    await pressButton("Unsave");

    await pressButton("Undo");

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText("Removed from Saved")).toBeNull();
});

test("a toast is dismissed after its timeout", async () => {
    await renderComponent(<ToastScreen />);
    await pressButton("Unsave");
    expect(screen.getByText("Removed from Saved")).toBeOnTheScreen();

    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.queryByText("Removed from Saved")).toBeNull();
});

test("moving to another host does not restart the timeout", async () => {
    await renderComponent(<ToastScreen />);
    await pressButton("Unsave");
    await act(() => jest.advanceTimersByTimeAsync(5000));

    await pressButton("Navigate");
    expect(screen.getByText("Removed from Saved")).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(screen.queryByText("Removed from Saved")).toBeNull();
});

test("a failed action shows its user message once when two hosts are mounted", async () => {
    await renderComponent(
        <>
            <ToastScreen />
            <ToastHost />
        </>,
    );

    await pressButton("Subscribe");

    expect(screen.getAllByText(getErrorMessage(FEED_ERROR))).toHaveLength(1);
});
