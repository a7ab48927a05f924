import type { ReactNode } from "react";

export function SignInPrompt(): ReactNode {
  return null;
}
