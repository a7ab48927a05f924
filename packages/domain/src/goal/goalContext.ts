import type { Goal, LocalDate, ScheduleRule, WeekStart } from "../records";
import type { DailyTotals } from "./dailyTotals";

/** What decides a goal's due days. */
export type GoalPlan = {
  goal: Pick<Goal, "target" | "startDate" | "endDate" | "revisions" | "inactiveRanges">;
  schedule: ScheduleRule;
};

/** What decides a goal's periods and their statuses. */
export type GoalContext = {
  goal: Goal;
  schedule: ScheduleRule;
  dailyTotals: DailyTotals;
  today: LocalDate;
  weekStart: WeekStart;
};
