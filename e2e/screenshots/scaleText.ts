import type { Page } from "@playwright/test";
import { FONT_SIZES } from "../../apps/mobile/src/theme/tokens";

/**
 * Imitates the system's text size. A browser still reports a `fontScale` of 1, so rows that a phone
 * restacks or shrinks for large text keep their normal layout here.
 */
export async function scaleText(page: Page, fontScale: number) {
  const rules = Object.entries(FONT_SIZES).map(
    ([name, [size, lineHeight]]) =>
      `html .text-${name} { font-size: ${size * fontScale}px; line-height: ${lineHeight * fontScale}px }`,
  );
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, rules.join("\n"));
}
