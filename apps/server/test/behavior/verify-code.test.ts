import { describe, expect } from "vitest";
import { countConcurrentOutcomes } from "../support/api-client.js";
import { advanceClock } from "../support/clock.js";
import { createEmail, createIncorrectCode, test } from "../support/test-server.js";

describe("signing in", () => {
  test("returns a 256-bit token and the new user", async ({ server, email }) => {
    const { body } = await server.verifyCode(email, await server.receiveCode(email)).expect(200);

    expect(body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      user: { id: expect.any(String), email },
    });
  });

  test("returns the same user the second time", async ({ server, device }) => {
    advanceClock({ minutes: 1 });

    const secondDevice = await server.signIn(device.user.email);

    expect(secondDevice.user).toEqual(device.user);
  });

  test.for([
    ["capitals and spaces", (email) => `  ${email.toUpperCase()}\n`],
    ["a full-width at sign", (email) => email.replace("@", "＠")],
    ["invisible direction marks", (email) => `\u202a${email}\u202c`],
  ])("accepts an email typed with %s", async ([, formatEmail], { server, email }) => {
    await server.requestCode(formatEmail(email)).expect(204);

    const { body } = await server.verifyCode(formatEmail(email), server.inbox.getLatestCode(email));

    expect(body.user.email).toBe(email);
  });

  test("keeps emails that differ by an accent apart", async ({ server }) => {
    const accentedDevice = await server.signIn(createEmail("café"));
    const unaccentedDevice = await server.signIn(createEmail("cafe"));

    expect(unaccentedDevice.user.id).not.toBe(accentedDevice.user.id);
  });
});

describe("a code", () => {
  test("is accepted with spaces", async ({ server, email }) => {
    const code = await server.receiveCode(email);

    await server.verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)} `).expect(200);
  });

  test("is refused when it is incorrect", async ({ server, email }) => {
    const code = await server.receiveCode(email);

    const { body } = await server.verifyCode(email, createIncorrectCode(code)).expect(400);

    expect(body.code).toBe("code_incorrect");
  });

  test("is refused with the cause when it has five digits", async ({ server, email }) => {
    const { body } = await server.verifyCode(email, "12345").expect(400);

    expect(body).toEqual({ code: "invalid_request", message: "code: must have 6 digits" });
  });

  test("is refused for another email", async ({ server, email }) => {
    await server.verifyCode(createEmail(), await server.receiveCode(email)).expect(400);
  });

  test("is valid for 10 minutes", async ({ server, email }) => {
    const code = await server.receiveCode(email);
    advanceClock({ minutes: 9, seconds: 59 });

    await server.verifyCode(email, code).expect(200);
  });

  test("expires after 10 minutes", async ({ server, email }) => {
    const code = await server.receiveCode(email);
    advanceClock({ minutes: 10 });

    const { body } = await server.verifyCode(email, code).expect(400);

    expect(body.code).toBe("code_expired");
  });

  test("works once", async ({ server, email }) => {
    const code = await server.receiveCode(email);
    await server.verifyCode(email, code).expect(200);

    const { body } = await server.verifyCode(email, code).expect(400);

    expect(body.code).toBe("code_expired");
  });

  test("works for one of 20 concurrent requests", async ({ server, email }) => {
    const code = await server.receiveCode(email);

    const outcomes = await countConcurrentOutcomes(20, () => server.verifyCode(email, code));

    expect(outcomes).toEqual({ 200: 1, code_expired: 19 });
  });

  test("is replaced by a newer code", async ({ server, email }) => {
    const oldCode = await server.receiveCode(email);
    advanceClock({ minutes: 1 });
    await server.receiveCode(email);

    await server.verifyCode(email, oldCode).expect(400);
  });
});

describe("the attempt limit", () => {
  async function receiveCodeAndFail(server, email, attemptCount) {
    const code = await server.receiveCode(email);
    for (let count = 0; count < attemptCount; count++) {
      await server.verifyCode(email, createIncorrectCode(code)).expect(400);
    }
    return code;
  }

  test("accepts the correct code as the fifth attempt", async ({ server, email }) => {
    const code = await receiveCodeAndFail(server, email, 4);

    await server.verifyCode(email, code).expect(200);
  });

  test("refuses the correct code as the sixth attempt", async ({ server, email }) => {
    const code = await receiveCodeAndFail(server, email, 5);

    const { body } = await server.verifyCode(email, code).expect(429);

    expect(body.code).toBe("too_many_attempts");
  });

  test("starts again with a new code", async ({ server, email }) => {
    await receiveCodeAndFail(server, email, 5);
    advanceClock({ minutes: 1 });

    await server.verifyCode(email, await server.receiveCode(email)).expect(200);
  });

  test("compares five of 20 concurrent attempts", async ({ server, email }) => {
    const code = createIncorrectCode(await server.receiveCode(email));

    const outcomes = await countConcurrentOutcomes(20, () => server.verifyCode(email, code));

    expect(outcomes).toEqual({ code_incorrect: 5, too_many_attempts: 15 });
  });
});
