import type { Page } from "@playwright/test";
import { FONT_SIZES } from "../../apps/mobile/src/theme/tokens";

/** Imitates the system's text size. Above 1.25 a phone caps some text, which this does not. */
export async function scaleText(page: Page, fontScale: number) {
  const rules = Object.entries(FONT_SIZES).map(
    ([name, [size, lineHeight]]) =>
      `.text-${name} { font-size: ${size * fontScale}px !important; line-height: ${lineHeight * fontScale}px !important }`,
  );
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, rules.join("\n"));
}
