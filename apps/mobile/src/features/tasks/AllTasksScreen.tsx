import type { ReactNode } from "react";

export function AllTasksScreen(): ReactNode {
  return null;
}
