import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createFakeServices } from "../fakes/createFakeServices";
import { dropRequest } from "../fakes/fakeApiClient";
import { createApiError } from "../fakes/fakeServer";
import { openTab, pressButton, renderApp, runAndSettle } from "../renderApp";
import {
  EMAIL,
  getSentCode,
  renderSignedInApp,
  signIn,
  submitEmail,
  typeCode,
} from "./accountActions";

const SIGNED_IN_TOAST = `Signed in as ${EMAIL}`;
const OTHER_EMAIL = "second@example.com";

async function openEmailStep(existingServices?) {
  const services = await renderApp(undefined, existingServices);
  await pressButton("Sign in");
  return services;
}

async function openCodeStep(existingServices?) {
  const services = await openEmailStep(existingServices);
  await submitEmail();
  return services;
}

const failNextRequest = ({ apiClient }, methodName, code, retryAfterSeconds = 0) =>
  apiClient.interceptOnce(methodName, () =>
    Promise.reject(createApiError(code, { retryAfterSeconds })),
  );

describe("the email step", () => {
  test("refuses an incomplete address without a request", async () => {
    const { apiClient } = await openEmailStep();
    await submitEmail("first@example");
    expect(screen.getByRole("alert", { name: /^Enter an email address/ })).toBeOnTheScreen();
    expect(apiClient.calls).toEqual([]);
  });

  test.each([
    ["unreachable", 0, "Couldn't reach the server"],
    ["mail_failed", 0, /^Couldn't send the email/],
    ["daily_code_limit", 7000, /^Too many codes .* Try again in 2 hours/],
    ["rate_limited", 30, /^Too many attempts .* Try again in 30 seconds/],
    ["not_configured", 0, /built without a server/],
  ])("explains %s and keeps the address", async (code, retryAfterSeconds, message) => {
    failNextRequest(await openEmailStep(), "requestCode", code, retryAfterSeconds);
    await submitEmail();
    expect(screen.getByRole("alert", { name: message })).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
  });

  test("continues with the server's countdown if a code was just sent", async () => {
    failNextRequest(await openEmailStep(), "requestCode", "code_cooldown", 42);
    await submitEmail();
    expect(screen.getByText("Send a new code in 0:42")).toBeOnTheScreen();
  });
});

describe("the code step", () => {
  test("signs in with an address and a code as people type them", async () => {
    const services = await openEmailStep();
    await submitEmail(" First@Example.com ");
    await typeCode(getSentCode(services).replace(/^.../, "$& "));
    expect(screen.getByText(SIGNED_IN_TOAST)).toBeOnTheScreen();
    expect(screen.getByText("No goals yet")).toBeOnTheScreen();
    expect(screen.queryByText("Already use Inchstone?")).toBeNull();
  });

  test.each([
    ["code_incorrect", /^That code isn't right/],
    ["code_expired", /^That code has expired/],
    ["too_many_attempts", /^Too many wrong codes/],
    ["unreachable", "Couldn't reach the server"],
  ])("explains %s", async (code, message) => {
    failNextRequest(await openCodeStep(), "verifyCode", code);
    await typeCode("000000");
    expect(screen.getByRole("alert", { name: message })).toBeOnTheScreen();
  });

  test("sends a new code after the countdown", async () => {
    const services = await openCodeStep();
    const firstCode = getSentCode(services);
    expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();

    await runAndSettle(() => services.clock.advanceTime(60_000), 1000);
    await pressButton("Send a new code");

    expect(getSentCode(services)).not.toBe(firstCode);
    expect(screen.getByText("Send a new code in 1:00")).toBeOnTheScreen();
  });

  test("goes back to the address that was typed", async () => {
    await openCodeStep();
    await pressButton("Back");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
  });

  test("needs no new code after a failed save", async () => {
    const services = await openCodeStep();
    services.storage.failingWrites = /account/;
    await typeCode(getSentCode(services));
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();

    services.storage.failingWrites = null;
    await pressButton("Sign in");

    expect(screen.getByText(SIGNED_IN_TOAST)).toBeOnTheScreen();
  });
});

describe("the first download", () => {
  async function openCodeStepOnNewPhone() {
    const { server } = (await renderSignedInApp()).apiClient;
    screen.unmount();
    server.pageSize = 3;
    return openCodeStep(createFakeServices(Platform.OS, server));
  }

  test("shows how much has arrived", async () => {
    const services = await openCodeStepOnNewPhone();
    services.apiClient.interceptOnce("pullChanges", (sendRequest) => {
      services.apiClient.interceptOnce("pullChanges", () => new Promise(() => {}));
      return sendRequest();
    });
    await typeCode(getSentCode(services));
    expect(screen.getByText("3 items so far")).toBeOnTheScreen();
  });

  test("can be tried again after a failure", async () => {
    const services = await openCodeStepOnNewPhone();
    services.apiClient.interceptOnce("pullChanges", dropRequest);
    await typeCode(getSentCode(services));
    await pressButton("Try again");
    expect(screen.getByText("5/10 pages")).toBeOnTheScreen();
  });
});

describe("over another account's data", () => {
  async function signInAsOtherUser() {
    const services = await renderSignedInApp();
    services.apiClient.server.usersByToken.clear();
    await runAndSettle(services.appLifecycle.emitForeground);
    await signIn(services, OTHER_EMAIL);
    return services.apiClient.server;
  }

  test("nothing is uploaded until the user adds it", async () => {
    const server = await signInAsOtherUser();
    expect(server.listRecords(OTHER_EMAIL).goals).toHaveLength(0);
    await pressButton("Add to this account");
    expect(server.listRecords(OTHER_EMAIL).goals).toHaveLength(1);
  });

  test("replacing it empties the dashboard", async () => {
    await signInAsOtherUser();
    await pressButton("Replace phone data");
    await openTab("Today");
    expect(screen.getByText("No goals yet")).toBeOnTheScreen();
  });

  test("cancelling returns to the address", async () => {
    await signInAsOtherUser();
    await pressButton("Cancel");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(OTHER_EMAIL);
  });
});

test("signing in again after the account was deleted warns that the phone has the only copy", async () => {
  const services = await renderSignedInApp();
  await services.apiClient.deleteAccount(services.tokenStore.token);
  await runAndSettle(services.appLifecycle.emitForeground);
  await signIn(services);
  expect(screen.getByText(/may hold the only copy/)).toBeOnTheScreen();
});
