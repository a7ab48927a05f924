import { afterEach, beforeEach, vi } from "vitest";
import { listStoredRecords } from "../../src/store/data/listStoredRecords";
import { saveRecords } from "../../src/store/data/saveRecords";
import { createSyncEngine } from "../../src/sync/createSyncEngine";
import { createFakeServices, type FakeServices } from "../fakes/createFakeServices";
import { createFakeServer } from "../fakes/fakeServer";
import { buildGoalRecords } from "../goalRecords";
import { openTestStore } from "../storeHelpers";

export const EMAIL = "first@example.com";
export const OTHER_EMAIL = "second@example.com";

// The debounce and the retries run only when a test advances the timers.
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.clearAllTimers());

export const settlePromises = () => vi.advanceTimersByTimeAsync(0);

/** Starts the store and the sync engine on what `services` hold, as the app does. */
export async function startDevice(services: FakeServices) {
  const store = await openTestStore(services);
  const engine = createSyncEngine(store, services);
  const stopEngine = engine.startEngine();
  await settlePromises();
  return {
    ...services,
    ...engine,
    store,
    stopEngine,
    server: services.apiClient.server,
    getStatus: engine.statusStore.getState,
    getAccount: () => store.getState().data.account,
    listRecords: () => listStoredRecords(store.getState().data),
    saveChanges: (changes) => store.dispatch(saveRecords(() => changes)),
    async signInAs(email: string, requestChoice = async () => undefined) {
      await engine.signIn(services.apiClient.server.createCredentials(email), requestChoice);
      await settlePromises();
    },
    restartApp() {
      stopEngine();
      return startDevice(services);
    },
  };
}

/** An iOS phone, whose storage can fail halfway through a commit. */
export const createDevice = (server = createFakeServer()) =>
  startDevice(createFakeServices("ios", server));

/** A phone that saved `records` and then signed in. */
export async function createSignedInDevice(records = {}, server = createFakeServer()) {
  const device = await createDevice(server);
  await device.saveChanges(records);
  await device.signInAs(EMAIL);
  device.apiClient.calls.length = 0;
  return device;
}

/** Two phones of one account, both holding `records`. The second clock is a minute ahead. */
export async function createDevicePair(records = buildGoalRecords()) {
  const first = await createSignedInDevice(records);
  const second = await createSignedInDevice({}, first.server);
  second.clock.advanceTime(60_000);
  return [first, second];
}

/** Two rounds, after which every device has the changes of every other. */
export async function syncDevices(...devices) {
  for (const device of [...devices, ...devices]) await device.requestSync();
}

/** Withholds the next response of `methodName` until the returned function is called. */
export function delayResponse(device, methodName) {
  let releaseResponse: () => void;
  const released = new Promise<void>((resolve) => {
    releaseResponse = resolve;
  });
  device.apiClient.interceptOnce(methodName, (sendRequest) =>
    sendRequest().finally(() => released),
  );
  return () => {
    releaseResponse();
    return settlePromises();
  };
}
