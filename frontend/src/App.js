import { ExpoRoot } from "expo-router";

const routeContext = require.context("../app");

export const App = () => <ExpoRoot context={routeContext} />;
