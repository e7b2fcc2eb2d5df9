// NativeWind registers `className` support for the core components by itself everywhere except under Jest. Registering
// reads React Native's deprecated exports, whose warnings would repeat in every test file.
const warnSpy = jest.spyOn(console, "warn").mockImplementation(() => {});
require("react-native-css-interop/dist/runtime/components");
warnSpy.mockRestore();
