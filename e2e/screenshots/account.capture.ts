import { openAccount, openSignIn, submitEmail, typeCode } from "../support/accountActions";
import { openTab, pressButton } from "../support/appActions";
import {
  acceptCode,
  answerInOrder,
  dismissToast,
  dropRequest,
  EMAIL,
  holdRequest,
  LAST_PAGE,
  NO_CHANGES,
  openAppWithRoutes,
  sendError,
  sendJson,
  sendNoContent,
  signIn,
} from "./apiRoutes";
import { captureFullScreen, captureScreen, test } from "./captureScreen";

const LONG_EMAIL = "a.rather.long.address.for.the.second.account@mail.example.com";

test("sign-in", async ({ page }) => {
  const handlers = await openAppWithRoutes(page, "");
  await openTab(page, "Settings");
  await captureFullScreen(page, "settings-signed-out");
  await openSignIn(page);
  await captureScreen(page, "sign-in-email");
  await submitEmail(page, "first@example");
  await captureScreen(page, "sign-in-email-invalid", "Enter an email address");
  handlers["POST /auth/request-code"] = answerInOrder(dropRequest, sendNoContent);
  await submitEmail(page, EMAIL);
  await captureScreen(page, "sign-in-unreachable", "Couldn't reach the server");
  await submitEmail(page, EMAIL);
  await typeCode(page, "4072");
  await captureScreen(page, "sign-in-code");

  handlers["POST /auth/verify"] = answerInOrder(
    sendError(400, "code_incorrect"),
    sendError(429, "too_many_attempts"),
    sendError(400, "code_expired"),
    holdRequest,
  );
  await typeCode(page, "407215");
  await captureScreen(page, "sign-in-code-incorrect", "That code isn't right");
  await page.clock.setSystemTime("2027-01-14T09:55:00Z");
  await page.getByRole("button", { name: "Send a new code" }).waitFor();
  await pressButton(page, "Sign in");
  await captureScreen(page, "sign-in-code-too-many", "Too many wrong codes");
  await pressButton(page, "Sign in");
  await captureScreen(page, "sign-in-code-expired", "That code has expired");
  await pressButton(page, "Sign in");
  await captureScreen(page, "sign-in-code-checking");
});

test("a code that was just sent", async ({ page }) => {
  const handlers = await openAppWithRoutes(page, "");
  handlers["POST /auth/request-code"] = sendError(429, "code_cooldown", { retryAfterSeconds: 42 });
  await openSignIn(page);
  await submitEmail(page, LONG_EMAIL);
  await captureScreen(page, "sign-in-code-cooldown", "Check your email");
});

test("first upload", async ({ page }) => {
  const handlers = await openAppWithRoutes(page);
  handlers["POST /sync"] = answerInOrder(sendJson(NO_CHANGES), holdRequest);
  await signIn(page);
  await page.getByText(/^500 of/).waitFor();
  await captureScreen(page, "sign-in-uploading");
});

test("first download", async ({ page }) => {
  const handlers = await openAppWithRoutes(page);
  const firstPush = page.waitForRequest("**/sync");
  handlers["GET /sync"] = dropRequest;
  await signIn(page);
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "sign-in-download-failed");
  const firstPage = { ...LAST_PAGE, ...(await firstPush).postDataJSON(), hasMore: true };
  handlers["GET /sync"] = answerInOrder(sendJson(firstPage), holdRequest);
  await page.getByText("500 items so far").waitFor();
  await captureScreen(page, "sign-in-downloading");
});

test("sync status", async ({ page }) => {
  const handlers = await openAppWithRoutes(page);
  async function captureStatus(name: string, headline: RegExp) {
    await page.getByText(headline).waitFor();
    await captureScreen(page, `settings-${name}`);
    await openAccount(page);
    await captureFullScreen(page, `account-${name}`);
    await pressButton(page, "Back");
  }
  async function reconnectWith(handlePush) {
    await page.context().setOffline(true);
    await page.getByText(/^Offline/).waitFor();
    handlers["POST /sync"] = handlePush;
    await page.context().setOffline(false);
  }

  await signIn(page);
  await dismissToast(page);
  await captureStatus("synced", /^Synced/);
  await page.context().setOffline(true);
  await page.getByRole("switch", { name: "Tasks" }).click();
  await captureStatus("offline", /^Offline/);
  await reconnectWith(dropRequest);
  await captureStatus("sync-failed", /^Sync failed/);
  await reconnectWith(sendError(400, "invalid_records", { issues: [{ collection: "settings" }] }));
  await captureStatus("refused", /couldn't be synced/);
  await reconnectWith(holdRequest);
  await captureStatus("syncing", /^Syncing/);
});

test("leaving an account", async ({ page }) => {
  const handlers = await openAppWithRoutes(page);
  await signIn(page);
  await dismissToast(page);
  await openAccount(page);
  await pressButton(page, "Delete account");
  await captureScreen(page, "account-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Sign out");
  await captureScreen(page, "account-sign-out");
  await pressButton(page, "Sign out");
  await captureScreen(page, "account-sign-out-unreachable", "Couldn't reach the server");
  await pressButton(page, "Cancel");

  handlers["GET /sync"] = answerInOrder(sendError(401, "unauthorized"), sendJson(LAST_PAGE));
  await pressButton(page, "Sync now");
  await dismissToast(page);
  await captureScreen(page, "settings-session-expired");

  handlers["POST /auth/verify"] = acceptCode(LONG_EMAIL);
  await signIn(page, LONG_EMAIL);
  await captureScreen(page, "sign-in-other-account", "Keep this phone's data?");
  await pressButton(page, "Add to this account");
  await dismissToast(page);
  await captureScreen(page, "settings-long-email");
  await openAccount(page);
  await captureFullScreen(page, "account-long-email");
});
