import type { ReactNode } from "react";

export function TodayTasksSection(): ReactNode {
  return null;
}
