import supertest from "supertest";
import type { PullResponse } from "../../src/sync/sync.schemas.js";
import { buildChangeSet } from "./builders.js";

/** The requests of one signed-in device. */
export function createDevice(serverUrl: string, token: string) {
  const http = supertest.agent(serverUrl).auth(token, { type: "bearer" });
  const pullPage = (since?: string) => http.get("/sync").query({ since });

  return {
    http,
    token,
    pushChanges: (changes: object) => http.post("/sync").send(buildChangeSet(changes)),
    pullPage,
    pullChanges: async (since?: string): Promise<PullResponse> =>
      (await pullPage(since).expect(200)).body,
    signOut: () => http.post("/auth/signout"),
    deleteAccount: () => http.delete("/account"),
  };
}

/** Sends `count` requests at once and counts the responses by error code, or else by status. */
export async function countConcurrentOutcomes(
  count: number,
  sendRequest: (index: number) => Promise<supertest.Response>,
) {
  const requests = Array.from({ length: count }, (_, index) => sendRequest(index));
  const counts: Record<string, number> = {};
  for (const { status, body } of await Promise.all(requests)) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
