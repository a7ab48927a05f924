import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "../src/App";
import { createPreviewServices } from "./createPreviewServices";

const services = createPreviewServices(new URLSearchParams(window.location.search));

registerRootComponent(() => <App services={services} />);
