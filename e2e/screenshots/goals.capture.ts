import { getButton, openApp, pickValue, pressButton, typeText } from "../support/appActions";
import { captureFullScreen, captureScreen, test } from "./captureScreen";
import { swipeLeft } from "./swipeLeft";

test("first goal", async ({ page }) => {
  await openApp(page);
  await captureFullScreen(page, "dashboard-empty");
  await pressButton(page, /^Read/);
  await pressButton(page, "Save");
  await pressButton(page, /^Read/);
  await captureFullScreen(page, "goal-new");
  await pressButton(page, "Back");
  await pressButton(page, "Add 5 pages to Read");
  await captureScreen(page, "celebration-first-log", "Tap to continue");
  await pressButton(page, "Tap to continue");
  await pressButton(page, "Add 5 pages to Read");
  await captureScreen(page, "dashboard-all-met", "All done for today");
});

test("dashboard and Log sheet", async ({ page }) => {
  await openApp(page, "data=sample");
  await captureScreen(page, "dashboard");
  await captureFullScreen(page, "dashboard-full");
  await getButton(page, "Add 5 pages to Read").click({ delay: 700 });
  await captureScreen(page, "log-sheet");
  await typeText(page, "Amount", "0");
  await page.getByRole("radio", { name: "Pick a date" }).click();
  await captureScreen(page, "date-picker");
  await pickValue(page, "2027-01-20");
  await pressButton(page, "Save");
  await captureScreen(page, "log-sheet-errors");
  await pressButton(page, "Close");
  await captureScreen(page, "discard-changes");
});

test("adding and deleting an entry", async ({ page }) => {
  await openApp(page, "data=sample");
  await pressButton(page, "Add 5 pages to Read");
  await captureScreen(page, "dashboard-undo", "Undo");
  await pressButton(page, "Undo");
  await pressButton(page, /^Read/);
  await page.getByRole("heading", { name: "Entries" }).scrollIntoViewIfNeeded();
  await swipeLeft(page, /pages.*Yesterday/);
  await captureScreen(page, "entry-swipe");
});

test("goal detail and lists", async ({ page }) => {
  await openApp(page, "data=sample");
  await pressButton(page, "All goals");
  await captureFullScreen(page, "all-goals");
  for (const [name, row] of Object.entries({
    daily: /^Read/,
    weekly: /^Run/,
    "not-due": /^Guitar/,
    monthly: /^Save money/,
    completed: /^Write/,
  })) {
    await pressButton(page, row);
    if (name === "daily") await captureScreen(page, "goal");
    await captureFullScreen(page, `goal-${name}`);
    await pressButton(page, "Back");
  }
  await pressButton(page, /^Archived goals/);
  await captureScreen(page, "archived-goals");
  await pressButton(page, /^Spanish/);
  await captureFullScreen(page, "goal-archived");
  await pressButton(page, /^1 session/);
  await captureScreen(page, "entry-editor");
  await pressButton(page, "Close");
  await pressButton(page, "Restore");
  await pressButton(page, "Back");
  await captureScreen(page, "archived-goals-empty");
});

test("extreme goals", async ({ page }) => {
  await openApp(page, "data=extreme");
  await captureFullScreen(page, "dashboard-extreme");
  await pressButton(page, /^Walk the whole/);
  await captureFullScreen(page, "goal-extreme");
  await pressButton(page, "Log progress");
  await captureScreen(page, "log-sheet-extreme");
  await pressButton(page, "Close");
  await pressButton(page, "Edit");
  await typeText(page, "Target", "2000000");
  await captureFullScreen(page, "goal-editor-extreme");
  await pressButton(page, "Delete");
  await captureScreen(page, "goal-deletion");
  await pressButton(page, "Delete goal");
  await pressButton(page, "All goals");
  await getButton(page, /^Read/).first().hover();
  await page.mouse.wheel(0, 4000);
  await pressButton(page, /^Marathon/);
  await captureScreen(page, "goal-not-started");
});

test("completed goal", async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^Read/);
  await pressButton(page, /^Starts/);
  await pickValue(page, "2027-01-01");
  await pressButton(page, /^Ends/);
  await pickValue(page, "2027-01-13");
  await pressButton(page, "Save");
  await captureScreen(page, "celebration-completed", "Tap to continue");
  await pressButton(page, "Tap to continue");
  await captureScreen(page, "dashboard-nothing-due");
});
