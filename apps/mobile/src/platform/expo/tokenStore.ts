import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "../services";

const TOKEN_KEY = "sessionToken";

export const tokenStore: TokenStore = {
  getToken(): Promise<string | null> {
    return SecureStore.getItemAsync(TOKEN_KEY);
  },
  setToken(token): Promise<void> {
    return SecureStore.setItemAsync(TOKEN_KEY, token, {
      // An iOS backup must not carry the session to another device.
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  },
  clearToken(): Promise<void> {
    return SecureStore.deleteItemAsync(TOKEN_KEY);
  },
};
