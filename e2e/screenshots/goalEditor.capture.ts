import { openApp, openTab, pressButton, typeText } from "../support/appActions";
import { captureFullScreen, captureScreen, test } from "./captureScreen";

test("goal editor", async ({ page }) => {
  await openApp(page);
  await pressButton(page, "Create goal");
  await captureFullScreen(page, "goal-editor");
  await pressButton(page, "Icon and colour");
  await captureScreen(page, "icon-sheet");
  await pressButton(page, "Done");
  await pressButton(page, /^Schedule/);
  for (const kind of ["Weekly", "Specific weekdays", "Monthly", "Yearly", "Custom"]) {
    await page.getByRole("radio", { name: kind, exact: true }).click();
    await captureFullScreen(page, `schedule-${kind.toLowerCase().replace(" ", "-")}`);
  }
});

test("permission denied", async ({ page }) => {
  await openApp(page, "data=sample&notifications=denied");
  await captureScreen(page, "dashboard-permission-denied");
  await openTab(page, "Settings");
  await captureFullScreen(page, "settings-permission-denied");
  await openTab(page, "Today");
  await pressButton(page, "Create goal");
  await typeText(page, "Step", "0");
  await pressButton(page, "Add reminder");
  await pressButton(page, "Done");
  await pressButton(page, "Save");
  await captureFullScreen(page, "goal-editor-errors");
  await pressButton(page, /^7:00/);
  await captureScreen(page, "reminder-sheet");
});

test("permission granted after a refusal", async ({ page }) => {
  await openApp(page, "notifications=denied");
  await pressButton(page, /^Read/);
  await pressButton(page, "Add reminder");
  await pressButton(page, "Done");
  await pressButton(page, "Open settings");
  await pressButton(page, "Save");
  await captureScreen(page, "reminder-offer", "Turn reminders on?");
});

test("a change that lowers a streak", async ({ page }) => {
  await openApp(page, "data=sample");
  await pressButton(page, /^Read/);
  await pressButton(page, "Edit");
  await typeText(page, "Target", "30");
  await page.getByRole("switch", { name: "Apply to past days too" }).click();
  await pressButton(page, "Save");
  await captureScreen(page, "streak-drop", "Recalculate your history?");
});
