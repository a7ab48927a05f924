import type { Page } from "@playwright/test";
import {
  getButton,
  openApp,
  openTab,
  pickValue,
  pressButton,
  typeText,
} from "../support/appActions";
import { captureFullScreen, captureScreen, test } from "./captureScreen";
import { swipeLeft } from "./swipeLeft";

const pressControl = (page: Page, role, name: string) =>
  page.getByRole(role, { name, exact: true }).click();

test("task lists", async ({ page }) => {
  await openApp(page, "data=sample");
  await pressButton(page, "Add task");
  await typeText(page, "Title", "Sort the photo albums");
  await pressButton(page, /^Date/);
  await pressButton(page, "No date");
  await pressButton(page, "Save");
  await captureFullScreen(page, "tasks-today");
  await pressControl(page, "checkbox", "Call the dentist");
  await pressButton(page, "All tasks");
  await captureFullScreen(page, "tasks-all");
  await swipeLeft(page, /^Book train tickets/);
  await captureScreen(page, "tasks-swipe");
  await pressButton(page, "Back");
  await openTab(page, "Calendar");
  await captureFullScreen(page, "tasks-calendar");
});

test("task editor", async ({ page }) => {
  await openApp(page, "data=sample");
  await pressButton(page, /^Water the plants/);
  await pressControl(page, "switch", "Reminder");
  await captureFullScreen(page, "task-editor");
  await pressButton(page, /^Move Jan 14/);
  await captureScreen(page, "task-move-sheet");
  await pressButton(page, "Cancel");
  await pressControl(page, "radio", "Monthly");
  await captureFullScreen(page, "task-editor-new-rule");
  await pressButton(page, "Delete");
  await captureScreen(page, "task-delete-sheet");
  await pressButton(page, "Delete Jan 14 only");
  await captureScreen(page, "task-deleted", "Undo");
});

test("first task", async ({ page }) => {
  await openApp(page, "notifications=denied");
  await openTab(page, "Settings");
  await pressControl(page, "switch", "Tasks");
  await openTab(page, "Calendar");
  await captureFullScreen(page, "tasks-calendar-empty");
  await openTab(page, "Today");
  await captureFullScreen(page, "tasks-today-empty");
  await pressButton(page, "All tasks");
  await captureScreen(page, "tasks-all-empty");
  await pressButton(page, "Add task");
  await captureScreen(page, "task-editor-new");
  await pressControl(page, "switch", "Reminder");
  await pressControl(page, "radio", "Weekly");
  await pressButton(page, /^Ends/);
  await pickValue(page, "2027-01-10");
  await pressButton(page, "Save");
  await captureFullScreen(page, "task-editor-errors");
  await typeText(page, "Title", "Call the dentist");
  await pressControl(page, "radio", "Never");
  await pressButton(page, "Save");
  await pressButton(page, "Back");
  await captureFullScreen(page, "tasks-today-no-goals");
});

test("many tasks and a long title", async ({ page }) => {
  await openApp(page, "data=extreme");
  await getButton(page, /^Pack box 6/).scrollIntoViewIfNeeded();
  await captureScreen(page, "tasks-today-extreme");
  await pressButton(page, "All tasks");
  await captureScreen(page, "tasks-all-extreme");
  await pressButton(page, /^Ask the building manager/);
  await pressControl(page, "switch", "Reminder");
  await captureFullScreen(page, "task-editor-extreme");
  await pressButton(page, "Save");
  await pressButton(page, "Back");
  await openTab(page, "Calendar");
  await getButton(page, /^Pack box 3/).scrollIntoViewIfNeeded();
  await captureScreen(page, "tasks-calendar-extreme");
});
