import type { Page } from "@playwright/test";
import { openTab, pressButton, typeText } from "./appActions";

export async function openSignIn(page: Page) {
  await openTab(page, "Settings");
  await pressButton(page, /^Sign in (to back up|again)/);
}

export async function submitEmail(page: Page, email: string) {
  await typeText(page, "Email", email);
  await pressButton(page, "Send code");
}

export const typeCode = (page: Page, code: string) => typeText(page, "Six-digit code", code);

export async function openAccount(page: Page) {
  await openTab(page, "Settings");
  await pressButton(page, /@.*example\.com/);
}
