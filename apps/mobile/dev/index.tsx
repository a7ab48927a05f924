import "@expo/metro-runtime";
import "./preview.css";
import { getDateInZone } from "@inchstone/domain";
import { registerRootComponent } from "expo";
import { App } from "../src/App";
import { createPreviewServices } from "./createPreviewServices";
import { DATA_SETS, loadSampleData } from "./sampleData/loadSampleData";
import { suppressClickAfterDrag } from "./standIns/suppressClickAfterDrag";

async function startPreview(): Promise<void> {
  const searchParams = new URLSearchParams(window.location.search);
  const services = createPreviewServices(searchParams);
  const createRecords = DATA_SETS[searchParams.get("data") ?? ""];
  if (createRecords) {
    const today = getDateInZone(services.clock.getTime(), services.clock.getTimeZone());
    await loadSampleData(services.storage, () => createRecords(today));
    // The sample data has enabled reminders.
    await services.notifier.requestPermission();
  }
  suppressClickAfterDrag();
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
