import path from "node:path";
import { test as base, type Page } from "@playwright/test";
import { scaleText } from "./scaleText";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const MAX_HEIGHT = 1800;
const IDLE_FRAME_COUNT = 8;

/** A page with a phone's safe areas and with notifications allowed. */
export const test = base.extend({
  page: async ({ page }, use, { project }) => {
    if (project.metadata.fontScale) await scaleText(page, project.metadata.fontScale);
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 44, bottom: 24 } });
    await page.addInitScript(() => localStorage.setItem("notificationPermission", "granted"));
    await use(page);
  },
});

/** Waits for consecutive frames without a DOM mutation, a scroll or a finite CSS animation. */
function waitUntilIdle(page: Page): Promise<void> {
  return page.evaluate(async (requiredFrameCount) => {
    let idleFrameCount = 0;
    function resetCount(): void {
      idleFrameCount = 0;
    }
    const isPending = ({ playState, effect }: Animation): boolean =>
      playState === "running" && effect.getTiming().iterations !== Infinity;

    const observer = new MutationObserver(resetCount);
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    document.addEventListener("scroll", resetCount, true);
    while (idleFrameCount++ < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      if (document.getAnimations().some(isPending)) resetCount();
    }
    document.removeEventListener("scroll", resetCount, true);
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

/**
 * Writes `screenshots/<name>.<theme>-<width>.png` once animations have ended. A state that follows
 * a request or a storage write needs `expectedText`, because the page is idle in between.
 */
export async function captureScreen(page: Page, name: string, expectedText?: string | RegExp) {
  if (expectedText) await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await waitUntilIdle(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.${test.info().project.name}.png`),
  });
}

/** As `captureScreen`, with the window as tall as the screen's scrolling content. */
export async function captureFullScreen(page: Page, name: string) {
  const viewport = page.viewportSize();
  await waitUntilIdle(page);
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
