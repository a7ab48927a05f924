import { getButton, openApp, openTab, pressButton, typeText } from "../support/appActions";
import { captureScreen, test } from "./captureScreen";

function failStorage() {
  IDBDatabase.prototype.transaction = () => {
    throw new Error("Simulated storage failure");
  };
}

test("saving", async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^Run/);
  await page.evaluate(
    () => void Object.defineProperty(IDBTransaction.prototype, "oncomplete", { set() {} }),
  );
  await pressButton(page, "Save");
  await captureScreen(page, "saving");
});

test("save failed", async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^Read/);
  await page.evaluate(failStorage);
  await pressButton(page, "Save");
  await captureScreen(page, "save-failed", "Couldn't save");
});

test("task save failed", async ({ page }) => {
  await openApp(page, "data=sample");
  await pressButton(page, "Add task");
  await typeText(page, "Title", "Sort the photo albums");
  await page.evaluate(failStorage);
  await pressButton(page, "Save");
  await captureScreen(page, "task-save-failed", "Couldn't save");
});

test("export in progress", async ({ page }) => {
  await openApp(page, "data=sample");
  await openTab(page, "Settings");
  // The export waits for an animation frame, so dropping that one request keeps it busy.
  await getButton(page, /^Export as JSON/).evaluate((row: HTMLElement) => {
    const { requestAnimationFrame } = window;
    row.scrollIntoView();
    window.requestAnimationFrame = () => 0;
    row.click();
    window.requestAnimationFrame = requestAnimationFrame;
  });
  await captureScreen(page, "export-busy", "Preparing your file");
});

test("export failed", async ({ page }) => {
  await openApp(page, "data=sample");
  await openTab(page, "Settings");
  await page.evaluate(
    () => void Object.defineProperty(URL, "createObjectURL", { value: undefined }),
  );
  await pressButton(page, /^Export as JSON/);
  await captureScreen(page, "export-failed", "Couldn't export");
});

test("storage unreadable", async ({ page }) => {
  await page.addInitScript(failStorage);
  await openApp(page);
  await captureScreen(page, "storage-unreadable");
});

test("render error", async ({ page }) => {
  await openApp(page, "data=sample");
  await page.evaluate(
    () => void Object.defineProperty(Intl.NumberFormat.prototype, "format", { value: undefined }),
  );
  await openTab(page, "Stats");
  await captureScreen(page, "render-error");
});

test("reminder of a deleted task", async ({ page }) => {
  await openApp(page, "data=sample");
  const detail = { ownerType: "task", ownerId: "deleted-task" };
  await page.evaluate((init) => window.dispatchEvent(new CustomEvent("notificationtap", init)), {
    detail,
  });
  await page.getByText("This task was deleted").waitFor();
  await captureScreen(page, "task-not-found");
});
