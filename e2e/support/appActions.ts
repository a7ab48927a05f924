import type { Page } from "@playwright/test";

/** A string `name` must match in full. */
export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const pressButton = (page: Page, name: string | RegExp) =>
  getButton(page, name).first().click();

export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

export const typeText = (page: Page, name: string, text: string) =>
  page.getByRole("textbox", { name, exact: true }).fill(text);

/** Answers the open date or time picker. */
export async function pickValue(page: Page, value: string) {
  await page.locator("input[type=date], input[type=time]").fill(value);
  await pressButton(page, "Done");
}

/** Opens the preview at 09:41 on Thursday 2027-01-14, with a running clock. */
export async function openApp(page: Page, query = "") {
  await page.clock.setSystemTime("2027-01-14T09:41:00Z");
  await page.goto(`/?${query}`);
  await page.getByRole("heading").first().waitFor();
}
