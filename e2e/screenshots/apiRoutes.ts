import type { Page } from "@playwright/test";
import { openSignIn, submitEmail, typeCode } from "../support/accountActions";
import { openApp } from "../support/appActions";

export const EMAIL = "first@example.com";
export const NO_CHANGES = {
  goals: [],
  schedules: [],
  entries: [],
  reminders: [],
  tasks: [],
  completions: [],
  milestones: [],
  settings: null,
};
export const LAST_PAGE = { ...NO_CHANGES, cursor: "2027-01-14T09:41:00.000000Z", hasMore: false };

export const sendJson = (json) => (route) => route.fulfill({ json });
export const sendNoContent = (route) => route.fulfill({ status: 204 });
export const sendError =
  (status, code, details = {}) =>
  (route) =>
    route.fulfill({ status, json: { code, ...details } });
export const dropRequest = (route) => route.abort();
export const holdRequest = () => {};
export const acceptCode = (email) => sendJson({ token: "token", user: { id: email, email } });

/** Answers successive requests with successive handlers, and repeats the last. */
export const answerInOrder =
  (...handlers) =>
  (route) =>
    (handlers.length > 1 ? handlers.shift() : handlers[0])(route);

/** Opens the app with routes in place of the server. A test replaces the returned handlers. */
export async function openAppWithRoutes(page: Page, query = "data=sample") {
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

export async function signIn(page: Page, email = EMAIL) {
  await openSignIn(page);
  await submitEmail(page, email);
  await typeCode(page, "407215");
}

export const dismissToast = (page: Page) => page.getByRole("alert").click();
