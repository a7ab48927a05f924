import type { LocalDate } from "@inchstone/domain";
import type { ReactNode } from "react";

export function DayTasksSection(_props: { date: LocalDate }): ReactNode {
  return null;
}
