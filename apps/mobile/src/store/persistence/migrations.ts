import type { MigrationManifest } from "redux-persist";

export const STORAGE_VERSION = 1;

/** The entry for version N converts data of version N - 1. */
export const MIGRATIONS: MigrationManifest = {};
