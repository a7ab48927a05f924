import { json } from "node:stream/consumers";
import { expect, type Page } from "@playwright/test";
import { openAccount } from "../support/accountActions";
import { openTab, pressButton } from "../support/appActions";
import { test } from "../support/syncFixtures";

/** Every record of the page's export, in an order that does not depend on how it arrived. */
async function exportRecords(page: Page) {
  const download = page.waitForEvent("download");
  await pressButton(page, /^Export as JSON/);
  const exportFile = await json(await (await download).createReadStream());
  const records = Object.values(exportFile).filter(Array.isArray).flat();
  return [
    exportFile.settings,
    ...records.sort((first, second) => first.id.localeCompare(second.id)),
  ];
}

test("an entry logged offline appears on a second device after reconnecting", async ({
  page,
  secondPage,
  openSignedInApp,
}) => {
  await openSignedInApp(page);
  await openSignedInApp(secondPage);
  await page.context().setOffline(true);
  await openTab(page, "Today");
  await pressButton(page, /^Read/);
  await pressButton(page, "Save");
  await pressButton(page, "Add 5 pages to Read");
  await pressButton(page, "Tap to continue");
  await openTab(page, "Settings");
  await page.getByText(/^Offline · \d+ changes waiting/).waitFor();

  await page.context().setOffline(false);
  await page.getByText("Synced just now").waitFor();
  await secondPage.reload();

  await expect(secondPage.getByText("5/10 pages")).toBeVisible();
});

test("half a year of records arrives unchanged on a new phone", async ({
  page,
  secondPage,
  openSignedInApp,
}) => {
  await openSignedInApp(page, "data=sample");
  await openSignedInApp(secondPage);

  expect(await exportRecords(secondPage)).toEqual(await exportRecords(page));
});

test("deleting the account signs the other device out", async ({
  page,
  secondPage,
  openSignedInApp,
}) => {
  await openSignedInApp(page);
  await openSignedInApp(secondPage);
  await openAccount(page);
  await pressButton(page, "Delete account");
  await pressButton(page, "Delete, erase phone data");
  await page.getByText("Account and data deleted").waitFor();

  await openAccount(secondPage);
  await pressButton(secondPage, "Sync now");

  await expect(secondPage.getByText("Sign in again to sync")).toBeVisible();
});
