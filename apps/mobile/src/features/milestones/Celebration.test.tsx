import { screen } from "@testing-library/react-native";
import { buildGoalRecords } from "../../../test/goalRecords";
import {
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
  typeText,
} from "../../../test/renderApp";

let services = null;

// The tap earns a 3-day streak and 100 pages in total.
beforeEach(async () => {
  services = await renderApp(buildGoalRecords({ amounts: { 12: 45, 13: 45, 14: 5 } }));
  await pressButton("Add 5 pages to Read");
});

test("the streak titles a celebration that it shares with a total", () => {
  expect(screen.getByRole("heading")).toHaveTextContent("3-day streak");
});

test("an unseen milestone survives a restart", async () => {
  await restartApp(services);
  expect(screen.getByText("Tap to continue")).toBeOnTheScreen();
});

test("dismissing marks every shared milestone as seen", async () => {
  await pressButton("Tap to continue");
  await restartApp(services);
  expect(screen.getByText("1 of 1 met")).toBeOnTheScreen();
});

test("the celebration closes even if seen cannot be saved", async () => {
  services.storage.failingWrites = /./;
  await pressButton("Tap to continue");
  expect(screen.queryByText("Tap to continue")).toBeNull();
});

test("the Undo toast waits for the celebration to close", async () => {
  await runAndSettle(undefined, 30_000);
  await pressButton("Tap to continue");
  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});

test("a total milestone keeps its label under a new target", async () => {
  await pressButton("Tap to continue");
  await pressButton("Read");
  await pressButton("Edit");
  await typeText("Target", "50");
  await pressButton("Save");
  expect(screen.getByText("100 pages")).toBeOnTheScreen();
});
