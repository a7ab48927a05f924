import type { ChangeSet } from "@inchstone/domain";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "../src/App";
import { createFakeServices, type FakeServices } from "./fakes/createFakeServices";
import { FakeDateTimePicker } from "./fakes/FakeDateTimePicker";
import { seedStore } from "./storeHelpers";

// Toast timeouts, sync delays and the minute timer advance only when a test says so.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Runs `action`, then lets pending promises settle and timers advance by `milliseconds`. */
export async function runAndSettle(action: () => unknown = () => {}, milliseconds = 20) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export const createServices = () => createFakeServices(Platform.OS);

/** Starts the whole app. `records` are saved first, with their milestones already seen. */
export async function renderApp(
  records?: Partial<ChangeSet>,
  services: FakeServices = createServices(),
) {
  if (records) await seedStore(services, records);
  render(<App services={{ ...services, DateTimePicker: FakeDateTimePicker }} />);
  await runAndSettle();
  return services;
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  await renderApp(undefined, services);
}

export const pressControl = (role: string, name: string | RegExp) => {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
};

export const pressButton = (name: string | RegExp) => pressControl("button", name);

export const openTab = (name: string) => pressControl("tab", name);

export const typeText = (label: string, text: string) =>
  runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** Answers the open date or time picker. */
export async function pickValue(value: string) {
  await typeText("Picker value", value);
  await pressButton("Done");
}

/** Runs a swipe or long-press action as a screen reader does. */
export const runAccessibilityAction = (name: string | RegExp, actionName: string) =>
  runAndSettle(() =>
    fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
      nativeEvent: { actionName },
    }),
  );

/** Sets the clock and returns the app to the foreground. */
export const resumeAppAt = (services: FakeServices, isoInstant: string) =>
  runAndSettle(() => {
    services.clock.setTime(isoInstant);
    services.appLifecycle.emitForeground();
  });
