import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "./src/App";
import { createExpoServices } from "./src/platform/expo/createExpoServices";

// `App` hides the splash screen once it can render its first screen.
preventAutoHideAsync();

const services = createExpoServices();

registerRootComponent(() => createElement(App, { services }));
