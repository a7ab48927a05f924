import type { components, operations } from "./schema";

export type ApiSchemas = components["schemas"];

type PullQuery = NonNullable<operations["pullChanges"]["parameters"]["query"]>;

/** Every method rejects with an `ApiError`. */
export type ApiClient = {
  requestCode(body: ApiSchemas["CodeRequest"]): Promise<void>;
  verifyCode(body: ApiSchemas["VerifyRequest"]): Promise<ApiSchemas["VerifyResponse"]>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  /** Resolves with the stored records that won over pushed ones. */
  pushChanges(token: string, body: ApiSchemas["ChangeSet"]): Promise<ApiSchemas["ChangeSet"]>;
  pullChanges(token: string, query: PullQuery): Promise<ApiSchemas["PullResponse"]>;
};
