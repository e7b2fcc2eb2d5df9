import { fireEvent, render, screen } from "@testing-library/react-native";
import { Slider } from "../Slider";

const renderSpeedSlider = async (value) => {
    const onComplete = jest.fn();
    await render(<Slider label="Speed" min={0.5} max={3} step={0.1} value={value} onComplete={onComplete} />);
    const slider = screen.getByRole("adjustable", { name: "Speed" });
    await fireEvent(slider, "layout", { nativeEvent: { layout: { width: 270 } } });
    return { slider, onComplete };
};

test.each([
    ["increment", 1.1, 1.2],
    ["decrement", 1.1, 1],
    ["increment", 3, 3],
])("the %s accessibility action changes %d to %d", async (actionName, value, expected) => {
    const { slider, onComplete } = await renderSpeedSlider(value);

    await fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });

    expect(onComplete).toHaveBeenCalledWith(expected);
});

test.each([
    [200, 2],
    [900, 3],
])("a drag that ends at page x %d completes once with %d", async (pageX, expected) => {
    const { slider, onComplete } = await renderSpeedSlider(1);

    await fireEvent(slider, "responderGrant", { nativeEvent: { pageX: 100, locationX: 60 } });
    await fireEvent(slider, "responderMove", { nativeEvent: { pageX } });
    await fireEvent(slider, "responderRelease");

    expect(onComplete.mock.calls).toEqual([[expected]]);
});
