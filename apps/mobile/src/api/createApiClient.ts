import axios, { type AxiosError, type AxiosRequestConfig } from "axios";
import { ApiError } from "./ApiError";
import type { ApiClient, ApiSchemas } from "./apiTypes";

const REQUEST_TIMEOUT_MS = 10_000;

type Request = AxiosRequestConfig & { token?: string };

function throwApiError({ response, message }: AxiosError<ApiSchemas["ApiError"] | null>): never {
  throw new ApiError(response?.data?.code ? response.data : { code: "unreachable", message });
}

/** Without `baseUrl` the app works on the phone alone, and every request fails unsent. */
export function createApiClient(baseUrl: string | undefined): ApiClient {
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  async function sendRequest<Body>(
    expectedStatus: 200 | 204,
    { token, ...config }: Request,
  ): Promise<Body> {
    if (!baseUrl) {
      throw new ApiError({ code: "not_configured", message: "EXPO_PUBLIC_API_URL is not set" });
    }
    const { data } = await http
      .request<Body>({
        ...config,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        validateStatus: (status) => status === expectedStatus,
      })
      .catch(throwApiError);
    // A Wi-Fi login page answers 200 to any request, which must not acknowledge a push.
    if (expectedStatus === 200 && typeof data !== "object") {
      throw new ApiError({ code: "unreachable", message: `Response of ${config.url} is not JSON` });
    }
    return data;
  }

  return {
    requestCode: (data) => sendRequest(204, { method: "POST", url: "/auth/request-code", data }),
    verifyCode: (data) => sendRequest(200, { method: "POST", url: "/auth/verify", data }),
    signOut: (token) => sendRequest(204, { method: "POST", url: "/auth/signout", token }),
    deleteAccount: (token) => sendRequest(204, { method: "DELETE", url: "/account", token }),
    pushChanges: (token, data) => sendRequest(200, { method: "POST", url: "/sync", token, data }),
    pullChanges: (token, params) =>
      sendRequest(200, { method: "GET", url: "/sync", token, params }),
  };
}
