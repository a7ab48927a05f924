import type { Page } from "@playwright/test";
import { openTab, pressButton } from "../support/appActions";
import {
  dismissToast,
  dropRequest,
  EMAIL,
  LAST_PAGE,
  openAppWithRoutes,
  sendError,
  sendJson,
  signIn,
} from "./apiRoutes";
import { captureScreen, test } from "./captureScreen";

const CHANGE_TIME = "2027-01-14T09:45:00.000Z";

const markDeleted = (record: object) => ({
  ...record,
  updatedAt: CHANGE_TIME,
  deletedAt: CHANGE_TIME,
});

/** Signs in with the sample data. `pullChanges` delivers changes as if from another device. */
async function openSyncedApp(page: Page) {
  const handlers = await openAppWithRoutes(page);
  const firstPush = page.waitForRequest(
    (request) => request.method() === "POST" && request.url().endsWith("/sync"),
  );
  await signIn(page);
  await dismissToast(page);
  await openTab(page, "Today");

  async function pullChanges(changes: object): Promise<void> {
    handlers["GET /sync"] = sendJson({ ...LAST_PAGE, ...changes });
    // AppState reports this event as a return to the foreground, which starts a sync.
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  }
  return { records: (await firstPush).postDataJSON(), pullChanges };
}

test("a goal is deleted while it is open", async ({ page }) => {
  const { records, pullChanges } = await openSyncedApp(page);
  await pressButton(page, /^Read/);
  await pullChanges({ goals: records.goals.map(markDeleted) });
  await captureScreen(page, "goal-deleted", "This goal was deleted");
});

test("a task is deleted while it is open", async ({ page }) => {
  const { records, pullChanges } = await openSyncedApp(page);
  await pressButton(page, /^Call the dentist/);
  await pullChanges({ tasks: records.tasks.map(markDeleted) });
  await captureScreen(page, "task-editor-deleted", "deleted on another device");
});

test("tasks are turned off while one is open", async ({ page }) => {
  const { records, pullChanges } = await openSyncedApp(page);
  await pressButton(page, /^Renew passport/);
  await pullChanges({
    settings: { ...records.settings, tasksEnabled: false, updatedAt: CHANGE_TIME },
  });
  await captureScreen(page, "task-editor-mode-off", "Tasks are off");
});

test("a goal is deleted while its Log sheet is open", async ({ page }) => {
  const { records, pullChanges } = await openSyncedApp(page);
  await pressButton(page, /^Read/);
  await pressButton(page, "Log progress");
  await pullChanges({ goals: records.goals.map(markDeleted) });
  await captureScreen(page, "log-sheet-goal-deleted", "deleted on another device");
});

test("the account is deleted and created again", async ({ page }) => {
  const handlers = await openAppWithRoutes(page);
  await signIn(page);
  await dismissToast(page);
  await pressButton(page, /^first@/);
  handlers["GET /sync"] = sendError(401, "unauthorized");
  await pressButton(page, "Sync now");
  await dismissToast(page);
  handlers["POST /auth/verify"] = sendJson({ token: "token", user: { id: "new", email: EMAIL } });
  await signIn(page);
  await captureScreen(page, "sign-in-deleted-account", "only copy");
});

test("the account's goals have not downloaded", async ({ page }) => {
  const handlers = await openAppWithRoutes(page, "");
  handlers["GET /sync"] = dropRequest;
  await signIn(page);
  await pressButton(page, "Continue in the background");
  await openTab(page, "Today");
  await captureScreen(page, "dashboard-not-downloaded", "once they have downloaded");
});
