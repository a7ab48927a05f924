import { v5 } from "uuid";

/** Part of the stored format: another namespace would duplicate every derived record. */
const ID_NAMESPACE = "6f1c2b0e-5d57-4c0a-9a53-7b1e8f3d2c64";

/** A UUID v5 of `parts`, so devices that create the same record separately give it one id. */
export function deriveId(...parts: (string | number)[]): string {
  return v5(parts.join(":"), ID_NAMESPACE);
}
