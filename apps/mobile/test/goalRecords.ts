import type { Goal, ScheduleRule } from "@inchstone/domain";
import { buildEntries, buildGoal, buildSchedule } from "@inchstone/domain/test/builders";

type GoalOptions = {
  goal?: Partial<Goal>;
  rule?: Partial<ScheduleRule>;
  amounts?: Record<number, number>;
};

/** "Read", 10 pages every day from January 4, step 5. `amounts` is `{ dayOfJanuary: amount }`. */
export const buildGoalRecords = ({ goal, rule, amounts = {} }: GoalOptions = {}) => ({
  goals: [buildGoal(goal)],
  schedules: [buildSchedule(rule)],
  entries: buildEntries(amounts),
});
