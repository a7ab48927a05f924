import type { LocalDate } from "@inchstone/domain";
import type { ReactNode } from "react";

export type TaskEditorParams = { taskId?: string; date?: LocalDate };

export function TaskEditorScreen(): ReactNode {
  return null;
}
