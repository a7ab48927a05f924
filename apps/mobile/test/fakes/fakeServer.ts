import { buildUniqueId } from "@inchstone/domain/test/builders";
import { ApiError, type ApiErrorCode } from "../../src/api/ApiError";
import type { ApiClient } from "../../src/api/apiTypes";

const LISTS = ["goals", "schedules", "entries", "reminders", "tasks", "completions", "milestones"];
const MAX_RECORD_COUNT = 1000;
const MAX_BODY_BYTES = 5_000_000;

export const createApiError = (code: ApiErrorCode, details = {}) =>
  new ApiError({ code, message: `Simulated ${code}`, ...details });

const toRows = (changeSet) =>
  [...LISTS, "settings"].flatMap((collection) =>
    [changeSet[collection] ?? []].flat().map((record, index) => ({ collection, index, record })),
  );

function toChangeSet(rows) {
  const listRecords = (name: string) =>
    rows.filter(({ collection }) => collection === name).map(({ record }) => record);
  return {
    ...Object.fromEntries(LISTS.map((name) => [name, listRecords(name)])),
    settings: listRecords("settings")[0] ?? null,
  };
}

/** The API's contract in memory: single-use codes, newer-wins, paging and the limits of a push. */
export function createFakeServer() {
  const usersByEmail = new Map();
  let sequence = 100_000;

  function authenticateToken(token: string) {
    if (!server.usersByToken.has(token)) throw createApiError("unauthorized");
    return server.usersByToken.get(token);
  }

  function validatePush(changeSet) {
    const rows = toRows(changeSet);
    if (Buffer.byteLength(JSON.stringify(changeSet)) > MAX_BODY_BYTES) {
      throw createApiError("payload_too_large");
    }
    if (rows.length > MAX_RECORD_COUNT) throw createApiError("too_many_records");
    const issues = rows
      .filter(({ record }) => server.refusedIds.has(record.id))
      .map(({ collection, index, record }) => ({ collection, index, id: record.id }));
    if (issues.length > 0) throw createApiError("invalid_records", { issues });
  }

  const handlers: ApiClient = {
    async requestCode({ email }) {
      server.codesByEmail.set(email, String(sequence++));
    },
    async verifyCode({ email, code }) {
      if (!server.codesByEmail.has(email)) throw createApiError("code_expired");
      if (server.codesByEmail.get(email) !== code) throw createApiError("code_incorrect");
      server.codesByEmail.delete(email);
      return server.createCredentials(email);
    },
    async signOut(token) {
      authenticateToken(token);
      server.usersByToken.delete(token);
    },
    async deleteAccount(token) {
      const user = authenticateToken(token);
      usersByEmail.delete(user.email);
      for (const [key, owner] of server.usersByToken) {
        if (owner === user) server.usersByToken.delete(key);
      }
    },
    async pushChanges(token, changeSet) {
      const { rows } = authenticateToken(token);
      validatePush(changeSet);
      const winners = [];
      for (const row of toRows(changeSet)) {
        const key = `${row.collection}/${row.record.id}`;
        if (rows.get(key)?.record.updatedAt >= row.record.updatedAt) winners.push(rows.get(key));
        else rows.set(key, { ...row, sequence: sequence++ });
      }
      return toChangeSet(winners);
    },
    async pullChanges(token, { since = "0" }) {
      const rows = [...authenticateToken(token).rows.values()]
        .filter((row) => row.sequence > Number(since))
        .sort((first, second) => first.sequence - second.sequence);
      const page = rows.slice(0, server.pageSize);
      const cursor = String(page.at(-1)?.sequence ?? since);
      return { ...toChangeSet(page), cursor, hasMore: rows.length > page.length };
    },
  };

  const server = {
    handlers,
    pageSize: MAX_RECORD_COUNT,
    /** A push that holds one of these records is refused. */
    refusedIds: new Set<string>(),
    codesByEmail: new Map<string, string>(),
    usersByToken: new Map(),
    createCredentials(email: string) {
      const user = usersByEmail.get(email) ?? { id: buildUniqueId(), email, rows: new Map() };
      const token = `token-${sequence++}`;
      usersByEmail.set(email, user);
      server.usersByToken.set(token, user);
      return { token, user: { id: user.id, email } };
    },
    listRecords: (email: string) =>
      toChangeSet([...(usersByEmail.get(email)?.rows.values() ?? [])]),
  };
  return server;
}

export type FakeServer = ReturnType<typeof createFakeServer>;
