import { openApp, openTab, pressButton } from "../support/appActions";
import { captureFullScreen, captureScreen, test } from "./captureScreen";

test("sample data", async ({ page }) => {
  await openApp(page, "data=sample");
  await pressButton(page, /^Monday, January 11/);
  await captureScreen(page, "calendar");
  await captureFullScreen(page, "calendar-full");
  await pressButton(page, /^Sunday, January 31/);
  await captureFullScreen(page, "calendar-future");
  await openTab(page, "Stats");
  await pressButton(page, "Previous week");
  await captureScreen(page, "stats");
  await captureFullScreen(page, "stats-full");
  await pressButton(page, "See all");
  await captureScreen(page, "milestone-history");
  await pressButton(page, /^30-day streak/);
  await page.waitForTimeout(1500);
  await captureScreen(page, "celebration-streak");
});

test("no goals, then a first day", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Calendar");
  await captureScreen(page, "calendar-empty");
  await openTab(page, "Stats");
  await captureScreen(page, "stats-empty");
  await openTab(page, "Today");
  await pressButton(page, /^Practice music/);
  await pressButton(page, "Save");
  await openTab(page, "Stats");
  await captureFullScreen(page, "stats-first-day");
});

test("extreme data", async ({ page }) => {
  await openApp(page, "data=extreme");
  await openTab(page, "Calendar");
  await captureFullScreen(page, "calendar-extreme");
  await openTab(page, "Stats");
  await captureFullScreen(page, "stats-extreme");
});
