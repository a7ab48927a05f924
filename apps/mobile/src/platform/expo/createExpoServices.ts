import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { version } from "../../../package.json";
import { createApiClient } from "../../api/createApiClient";
import type { Services } from "../services";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { appLifecycle } from "./appLifecycle";
import { clock } from "./clock";
import { createFileSharer } from "./createFileSharer";
import { createNetworkMonitor } from "./createNetworkMonitor";
import { createNotifier } from "./createNotifier";
import { getLocale } from "./getLocale";
import { haptics } from "./haptics";
import { IosDateTimePicker } from "./IosDateTimePicker";
import { tokenStore } from "./tokenStore";

export function createExpoServices(): Services {
  return {
    appVersion: version,
    clock,
    generateId: randomUUID,
    getLocale,
    storage: AsyncStorage,
    notifier: createNotifier(),
    apiClient: createApiClient(process.env.EXPO_PUBLIC_API_URL),
    tokenStore,
    fileSharer: createFileSharer(),
    networkMonitor: createNetworkMonitor(),
    appLifecycle,
    haptics,
    DateTimePicker: Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
