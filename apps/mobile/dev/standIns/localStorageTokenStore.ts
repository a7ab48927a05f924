import type { TokenStore } from "../../src/platform/services";

const TOKEN_KEY = "sessionToken";

export const localStorageTokenStore: TokenStore = {
  async getToken(): Promise<string | null> {
    return localStorage.getItem(TOKEN_KEY);
  },
  async setToken(token): Promise<void> {
    localStorage.setItem(TOKEN_KEY, token);
  },
  async clearToken(): Promise<void> {
    localStorage.removeItem(TOKEN_KEY);
  },
};
