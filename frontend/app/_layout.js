import { Stack } from "expo-router";

const RootLayout = () => <Stack screenOptions={{ headerShown: false }} />;

export default RootLayout;
