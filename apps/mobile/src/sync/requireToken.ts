import { ApiError } from "../api/ApiError";
import type { TokenStore } from "../platform/services";

/**
 * A missing token, as after a restored backup, rejects like a 401. A keychain read that fails
 * rejects with its own error, and so ends no session.
 */
export async function requireToken(tokenStore: TokenStore): Promise<string> {
  const token = await tokenStore.getToken();
  if (token === null) throw new ApiError({ code: "unauthorized", message: "No token is stored" });
  return token;
}
