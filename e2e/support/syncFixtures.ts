import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { test as base } from "@playwright/test";
import { SMTPServer } from "smtp-server";
import { openSignIn, submitEmail, typeCode } from "./accountActions";
import { openApp } from "./appActions";
import { API_PORT, resetCodeCooldown, SMTP_PORT } from "./syncServer";

export const test = base.extend({
  /** A second phone: a browser context with storage of its own. */
  secondPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },

  /** Opens the app in a page and signs in to the test's account, with the code from the email. */
  // biome-ignore lint/correctness/noEmptyPattern: Playwright requires a destructured first parameter.
  openSignedInApp: async ({}, use) => {
    const email = `${randomUUID()}@example.com`;
    let latestMessage = "";
    const smtpServer = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      async onData(stream, _session, callback) {
        latestMessage = await text(stream);
        callback();
      },
    });
    await once(smtpServer.listen(SMTP_PORT, "127.0.0.1"), "listening");

    await use(async (page, query = "") => {
      await resetCodeCooldown(email);
      await openApp(page, `apiPort=${API_PORT}&${query}`);
      await openSignIn(page);
      await submitEmail(page, email);
      await page.getByRole("heading", { name: "Check your email" }).waitFor();
      await typeCode(page, latestMessage.match(/^\d{6}$/m)[0]);
      await page.getByText(`Signed in as ${email}`).click();
    });
    await new Promise((resolve) => smtpServer.close(resolve));
  },
});
