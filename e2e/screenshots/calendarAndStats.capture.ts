import { openApp, openTab, pickValue, pressButton } from "../support/appActions";
import { captureFullScreen, captureScreen, test } from "./captureScreen";

test("sample data", async ({ page }) => {
  await openApp(page, "data=sample");
  await pressButton(page, /^Monday, January 11/);
  await captureScreen(page, "calendar");
  await captureFullScreen(page, "calendar-full");
  await pressButton(page, /^Sunday, January 31/);
  await captureFullScreen(page, "calendar-future");
  for (let count = 0; count < 4; count++) await pressButton(page, "Previous month");
  await captureScreen(page, "calendar-longest-month");
  await openTab(page, "Stats");
  await pressButton(page, "Previous week");
  await captureScreen(page, "stats");
  await captureFullScreen(page, "stats-full");
  await pressButton(page, "See all");
  await captureScreen(page, "milestone-history");
  await pressButton(page, /^30-day streak/);
  await captureScreen(page, "celebration-streak", "Tap to continue");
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

test("a past week without entries", async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^Read/);
  await pressButton(page, /^Starts/);
  await pickValue(page, "2026-10-01");
  await pressButton(page, "Save");
  await openTab(page, "Stats");
  for (let count = 0; count < 12; count++) await pressButton(page, "Previous week");
  await captureScreen(page, "stats-empty-week", "12 weeks ago");
});

test("five years of data", async ({ page }) => {
  await openApp(page, "data=large");
  await captureScreen(page, "dashboard-large");
  await openTab(page, "Calendar");
  await captureScreen(page, "calendar-large");
  await openTab(page, "Stats");
  await captureScreen(page, "stats-large");
  await pressButton(page, "See all");
  await captureScreen(page, "milestone-history-large");
});

test("extreme data", async ({ page }) => {
  await openApp(page, "data=extreme");
  await openTab(page, "Calendar");
  await captureFullScreen(page, "calendar-extreme");
  await openTab(page, "Stats");
  await captureFullScreen(page, "stats-extreme");
});
