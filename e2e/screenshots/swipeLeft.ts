import type { Page } from "@playwright/test";
import { getButton } from "../support/appActions";

/** Opens the swipe actions of the first row that matches `name`. */
export async function swipeLeft(page: Page, name: RegExp) {
  const row = getButton(page, name).first();
  await row.evaluate((element) => element.scrollIntoView({ block: "center" }));
  const y = (await row.boundingBox()).y + 20;
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await sendTouch("touchStart", [{ x: 280, y }]);
  for (let x = 260; x >= 80; x -= 20) await sendTouch("touchMove", [{ x, y }]);
  await sendTouch("touchEnd", []);
}
