import { describe, expect } from "vitest";
import { countConcurrentOutcomes } from "../support/api-client.js";
import { advanceClock } from "../support/clock.js";
import { extractCode } from "../support/smtp-inbox.js";
import { createEmail, test } from "../support/test-server.js";

describe("the sign-in email", () => {
  test("goes to the requested address only", async ({ server, email }) => {
    await server.requestCode(email).expect(204);

    expect(server.inbox.messages).toMatchObject([{ recipients: [email] }]);
  });

  test("has the code in a text part and in an HTML part", async ({ server, email }) => {
    const code = await server.receiveCode(email);

    const unwrappedSource = server.inbox.messages[0].source.replaceAll("=\r\n", "");
    expect(unwrappedSource).toMatch(new RegExp(`text/plain.*${code}.*text/html.*>${code}<`, "s"));
  });

  test.for([
    ["no domain", "reader"],
    ["no top-level domain", "reader@example"],
    ["two addresses", "a@example.com,b@example.com"],
    ["a header line", "a@example.com\r\nBcc: b@example.com"],
    ["a display name", "A <a@example.com>"],
    ["a NUL", "a\u0000@example.com"],
    ["an unpaired surrogate", "a\ud83d@example.com"],
    ["255 characters", `${"a".repeat(243)}@example.com`],
    ["a number", 42],
  ])("is not sent to an email with %s", async ([, email], { server }) => {
    const { body } = await server.requestCode(email).expect(400);

    expect(body).toEqual({ code: "invalid_request", message: expect.stringMatching(/^email: /) });
    expect(server.inbox.messages).toEqual([]);
  });
});

describe("the cooldown", () => {
  test("refuses a second code and states the remaining time", async ({ server, email }) => {
    await server.requestCode(email);
    advanceClock({ seconds: 59 });

    const { body } = await server.requestCode(email).expect(429).expect("Retry-After", "1");

    expect(body).toMatchObject({ code: "code_cooldown", retryAfterSeconds: 1 });
  });

  test("ends after 60 seconds", async ({ server, email }) => {
    await server.requestCode(email);
    advanceClock({ seconds: 60 });

    await server.requestCode(email).expect(204);
  });

  test("continues after the code is used", async ({ server, device }) => {
    await server.requestCode(device.user.email).expect(429);
  });

  test("does not apply to another email", async ({ server, email }) => {
    await server.requestCode(email);

    await server.requestCode(createEmail()).expect(204);
  });

  test("lets one of 20 concurrent requests send a code", async ({ server, email }) => {
    const outcomes = await countConcurrentOutcomes(20, () => server.requestCode(email));

    expect(outcomes).toEqual({ 204: 1, code_cooldown: 19 });
    expect(server.inbox.messages).toHaveLength(1);
  });
});

describe("the daily limit", () => {
  test.beforeEach(async ({ server, email }) => {
    for (let count = 0; count < 10; count++) {
      await server.requestCode(email).expect(204);
      advanceClock({ minutes: 1 });
    }
  });

  test("refuses the 11th code until the first is 24 hours old", async ({ server, email }) => {
    const { body } = await server.requestCode(email).expect(429);

    expect(body).toMatchObject({ code: "daily_code_limit", retryAfterSeconds: 24 * 3600 - 600 });
  });

  test("allows a code when the first is 24 hours old", async ({ server, email }) => {
    advanceClock({ days: 1, minutes: -10 });

    await server.requestCode(email).expect(204);
  });
});

describe("a mail failure", () => {
  const rejectMessage = () => Promise.reject(new Error("Mailbox unavailable"));

  test("is a 503 when the SMTP server is unreachable", async ({ server, email }) => {
    await server.inbox.close();

    const { body } = await server.requestCode(email).expect(503);

    expect(body.code).toBe("mail_failed");
  });

  test("starts no cooldown", async ({ server, email }) => {
    server.inbox.beforeAccept = rejectMessage;
    await server.requestCode(email).expect(503);
    server.inbox.beforeAccept = async () => {};

    await server.requestCode(email).expect(204);
  });

  test("keeps the previous code valid", async ({ server, email }) => {
    const code = await server.receiveCode(email);
    advanceClock({ minutes: 1 });
    server.inbox.beforeAccept = rejectMessage;
    await server.requestCode(email).expect(503);

    await server.verifyCode(email, code).expect(200);
  });

  test("does not activate the rejected code", async ({ server, email }) => {
    let rejectedCode = "";
    server.inbox.beforeAccept = (source) => {
      rejectedCode = extractCode(source);
      return rejectMessage();
    };
    await server.requestCode(email).expect(503);

    const { body } = await server.verifyCode(email, rejectedCode);

    expect(body.code).toBe("code_expired");
  });
});
