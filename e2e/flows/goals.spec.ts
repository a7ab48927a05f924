import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { getButton, openApp, openTab, pressButton } from "../support/appActions";

test("a new user's first goal and progress survive a reload", async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^Read/);
  await pressButton(page, "Save");
  await pressButton(page, "Add 5 pages to Read");
  await pressButton(page, "Tap to continue");
  await pressButton(page, "Add 5 pages to Read");
  await page.getByText("1 of 1 met").waitFor();

  await page.reload();

  await expect(page.getByText("10/10 pages · Met")).toBeVisible();
});

test("swiping an entry reveals Delete", async ({ page }) => {
  await openApp(page, "data=sample");
  await pressButton(page, /^Read/);
  const row = getButton(page, /^15 pages On the train Today/);
  await row.hover({ position: { x: 300, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(100, (await row.boundingBox()).y + 20, { steps: 10 });
  await page.mouse.up();

  await page.getByText("Delete", { exact: true }).filter({ visible: true }).first().click();

  await expect(page.getByText("Deleted 15 pages")).toBeVisible();
});

test("a toast does not cover the button that caused it", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 660 });
  await openApp(page, "data=sample");
  const { x, y } = await getButton(page, "Add 1 km to Run").boundingBox();

  await page.mouse.click(x + 24, y + 24);
  await getButton(page, "Undo").waitFor();

  expect((await getButton(page, "Undo").boundingBox()).y).toBeLessThan(y - 100);
});

test("a failed validation scrolls to the first error", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await pressButton(page, "Create goal");
  await getButton(page, "Add reminder").scrollIntoViewIfNeeded();

  await pressButton(page, "Save");

  await expect(page.getByText("Give your goal a name")).toBeInViewport();
});

test("an export of five years downloads every entry", async ({ page }) => {
  await openApp(page, "data=large");
  await openTab(page, "Settings");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, /^Export as JSON/),
  ]);

  const { entries } = JSON.parse(await readFile(await download.path(), "utf8"));
  expect(entries).toHaveLength(20 * 5 * 365);
});
