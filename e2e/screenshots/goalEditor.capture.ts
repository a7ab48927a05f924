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
