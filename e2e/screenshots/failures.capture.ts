import { openApp, openTab, pressButton } from "../support/appActions";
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
  await captureScreen(page, "save-failed");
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
