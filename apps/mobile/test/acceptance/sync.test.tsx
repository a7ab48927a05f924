import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderSignedInApp, signIn } from "../account/accountActions";
import { createFakeServices } from "../fakes/createFakeServices";
import { openTab, pressButton, renderApp, restartApp, runAndSettle } from "../renderApp";

describe("11. an entry logged in airplane mode", () => {
  async function logWhileOffline() {
    const services = await renderSignedInApp();
    await runAndSettle(() => services.networkMonitor.setOnline(false));
    await openTab("Today");
    await pressButton("Add 5 pages to Read");
    return services;
  }

  test("is saved", async () => {
    await restartApp(await logWhileOffline());
    expect(screen.getByText("10/10 pages · Met")).toBeOnTheScreen();
  });

  test("appears on a second signed-in device after reconnecting", async () => {
    const first = await logWhileOffline();
    await runAndSettle(() => first.networkMonitor.setOnline(true));
    screen.unmount();

    const second = createFakeServices(Platform.OS, first.apiClient.server);
    await signIn(await renderApp(undefined, second));
    await openTab("Today");

    expect(screen.getByText("10/10 pages · Met")).toBeOnTheScreen();
  });
});
