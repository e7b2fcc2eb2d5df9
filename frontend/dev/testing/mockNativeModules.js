// These libraries have no native side under Jest. Each is set up with the mock that it ships for that purpose.
import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

// react-native-sortables needs functions that Reanimated's mock stubs or omits. The mock module itself is extended,
// because expo-router's testing library installs it again.
jest.mock("react-native-reanimated/mock", () => {
    const reanimatedMock = jest.requireActual("react-native-reanimated/mock");
    return {
        ...reanimatedMock,
        makeMutable: (value) => ({
            value,
            modify(modifier) {
                this.value = modifier(this.value);
            },
        }),
        useAnimatedRef: () => require("react").useRef(null),
        useFrameCallback: () => ({ setActive: () => {} }),
    };
});
