import type { ApiClient } from "../../src/api/apiTypes";
import type { NetworkMonitor } from "../../src/platform/services";
import { createApiError, type FakeServer } from "./fakeServer";

type MethodName = keyof ApiClient;

/** Stands between the phone and the server. `sendRequest` delivers the request. */
type Interceptor = (sendRequest: () => Promise<unknown>) => Promise<unknown>;

type FakeApiClient = ApiClient & {
  server: FakeServer;
  /** The name of each method called, in order. */
  calls: MethodName[];
  interceptors: Partial<Record<MethodName, Interceptor>>;
  interceptOnce(name: MethodName, interceptor: Interceptor): void;
};

const copyAsJson = (value) => value && JSON.parse(JSON.stringify(value));

export const dropRequest = () => Promise.reject(createApiError("unreachable"));

export const dropResponse: Interceptor = (sendRequest) => sendRequest().then(dropRequest);

/** One phone's connection to `server`. It fails while `networkMonitor` reports offline. */
export function createFakeApiClient(server: FakeServer, networkMonitor: NetworkMonitor) {
  let isOnline = true;
  networkMonitor.subscribeToConnectivity((value) => {
    isOnline = value;
  });

  const client = {
    server,
    calls: [],
    interceptors: {},
    interceptOnce(name, interceptor) {
      client.interceptors[name] = (sendRequest) => {
        delete client.interceptors[name];
        return interceptor(sendRequest);
      };
    },
  } as FakeApiClient;

  for (const [name, handleRequest] of Object.entries(server.handlers)) {
    client[name] = (...parameters) => {
      client.calls.push(name);
      if (!isOnline) return dropRequest();
      const sendRequest = () => handleRequest(...copyAsJson(parameters)).then(copyAsJson);
      return client.interceptors[name]?.(sendRequest) ?? sendRequest();
    };
  }
  return client;
}
