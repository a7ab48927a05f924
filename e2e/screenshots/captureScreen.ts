import path from "node:path";
import { test as base, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const MAX_HEIGHT = 1800;
const ANIMATION_DURATION = 600;

/** A page with a phone's safe areas and with notifications allowed. */
export const test = base.extend({
  page: async ({ page }, use) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 44, bottom: 24 } });
    await page.addInitScript(() => localStorage.setItem("notificationPermission", "granted"));
    await use(page);
  },
});

/** Writes `screenshots/<name>.<theme>-<width>.png`. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.${test.info().project.name}.png`),
  });
}

/** As `captureScreen`, with the window as tall as the screen's scrolling content. */
export async function captureFullScreen(page: Page, name: string) {
  const viewport = page.viewportSize();
  await page.waitForTimeout(ANIMATION_DURATION / 2);
  const overflow = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll("div")].filter(
      (element) =>
        getComputedStyle(element).overflowY === "auto" && !element.closest("[aria-hidden=true]"),
    );
    for (const element of scrollViews) element.scrollTop = 0;
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
  await page.setViewportSize({
    ...viewport,
    height: Math.min(viewport.height + overflow, MAX_HEIGHT),
  });
  await captureScreen(page, name);
  await page.setViewportSize(viewport);
}
