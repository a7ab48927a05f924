import type { TokenStore } from "../../src/platform/services";

export type FakeTokenStore = TokenStore & { token: string | null };

export function createFakeTokenStore(initialToken: string | null = null): FakeTokenStore {
  const tokenStore: FakeTokenStore = {
    token: initialToken,
    getToken: async () => tokenStore.token,
    async setToken(token) {
      tokenStore.token = token;
    },
    async clearToken() {
      tokenStore.token = null;
    },
  };
  return tokenStore;
}
