import type { Page } from "@playwright/test";
import { openAccount, openSignIn, submitEmail, typeCode } from "../support/accountActions";
import { openApp, openTab, pressButton } from "../support/appActions";
import { captureFullScreen, captureScreen, test } from "./captureScreen";

const EMAIL = "first@example.com";
const LONG_EMAIL = "a.rather.long.address.for.the.second.account@mail.example.com";
const NO_CHANGES = {
  goals: [],
  schedules: [],
  entries: [],
  reminders: [],
  tasks: [],
  completions: [],
  milestones: [],
  settings: null,
};
const LAST_PAGE = { ...NO_CHANGES, cursor: "2027-01-14T09:41:00.000000Z", hasMore: false };

const sendJson = (json) => (route) => route.fulfill({ json });
const sendNoContent = (route) => route.fulfill({ status: 204 });
const sendError =
  (status, code, details = {}) =>
  (route) =>
    route.fulfill({ status, json: { code, ...details } });
const dropRequest = (route) => route.abort();
const holdRequest = () => {};
const acceptCode = (email) => sendJson({ token: "token", user: { id: email, email } });

/** Answers successive requests with successive handlers, and repeats the last. */
const answerInOrder =
  (...handlers) =>
  (route) =>
    (handlers.length > 1 ? handlers.shift() : handlers[0])(route);

/** Opens the app with routes in place of the server. A test replaces the returned handlers. */
async function openAppWithRoutes(page: Page, query = "data=sample") {
  const handlers = {
    "POST /auth/request-code": sendNoContent,
    "POST /auth/verify": acceptCode(EMAIL),
    "POST /sync": sendJson(NO_CHANGES),
    "GET /sync": sendJson(LAST_PAGE),
  };
  await page.route(
    (url) => url.port === "3000",
    (route, request) =>
      (handlers[`${request.method()} ${new URL(request.url()).pathname}`] ?? dropRequest)(route),
  );
  await openApp(page, query);
  return handlers;
}

async function signIn(page: Page, email = EMAIL) {
  await openSignIn(page);
  await submitEmail(page, email);
  await typeCode(page, "407215");
}

const dismissToast = (page: Page) => page.getByRole("alert").click();

test("sign-in", async ({ page }) => {
  const handlers = await openAppWithRoutes(page, "");
  await captureFullScreen(page, "sign-in-prompt");
  await openTab(page, "Settings");
  await captureFullScreen(page, "settings-signed-out");
  await openSignIn(page);
  await captureScreen(page, "sign-in-email");
  await submitEmail(page, "first@example");
  await captureScreen(page, "sign-in-email-invalid");
  handlers["POST /auth/request-code"] = answerInOrder(dropRequest, sendNoContent);
  await submitEmail(page, EMAIL);
  await captureScreen(page, "sign-in-unreachable");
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
  await captureScreen(page, "sign-in-code-incorrect");
  await page.clock.setSystemTime("2027-01-14T09:55:00Z");
  await page.getByRole("button", { name: "Send a new code" }).waitFor();
  for (const name of ["too-many", "expired", "checking"]) {
    await pressButton(page, "Sign in");
    await captureScreen(page, `sign-in-code-${name}`);
  }
});

test("a code that was just sent", async ({ page }) => {
  const handlers = await openAppWithRoutes(page, "");
  handlers["POST /auth/request-code"] = sendError(429, "code_cooldown", { retryAfterSeconds: 42 });
  await openSignIn(page);
  await submitEmail(page, LONG_EMAIL);
  await captureScreen(page, "sign-in-code-cooldown");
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
  await captureScreen(page, "account-sign-out-unreachable");
  await pressButton(page, "Cancel");

  handlers["GET /sync"] = answerInOrder(sendError(401, "unauthorized"), sendJson(LAST_PAGE));
  await pressButton(page, "Sync now");
  await dismissToast(page);
  await captureScreen(page, "settings-session-expired");

  handlers["POST /auth/verify"] = acceptCode(LONG_EMAIL);
  await signIn(page, LONG_EMAIL);
  await captureScreen(page, "sign-in-other-account");
  await pressButton(page, "Add to this account");
  await dismissToast(page);
  await captureScreen(page, "settings-long-email");
  await openAccount(page);
  await captureFullScreen(page, "account-long-email");
});
