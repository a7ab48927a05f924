import { DAILY_RULE, type Goal, type ScheduleRule } from "@inchstone/domain";
import { GOAL_COLORS } from "../../theme/tokens";

export type GoalTemplate = Pick<
  Goal,
  "name" | "icon" | "color" | "category" | "unit" | "target" | "step"
> & { rule: ScheduleRule };

export const GOAL_TEMPLATES: GoalTemplate[] = [
  {
    name: "Read",
    icon: "book-open",
    color: GOAL_COLORS.indigo.light,
    category: "learning",
    unit: "pages",
    target: 10,
    step: 5,
    rule: DAILY_RULE,
  },
  {
    name: "Run",
    icon: "footprints",
    color: GOAL_COLORS.orange.light,
    category: "fitness",
    unit: "km",
    target: 15,
    step: 1,
    rule: { ...DAILY_RULE, kind: "weeklyCount", timesPerWeek: 3 },
  },
  {
    name: "Practice music",
    icon: "guitar",
    color: GOAL_COLORS.rose.light,
    category: "creativity",
    unit: "minutes",
    target: 20,
    step: 10,
    rule: { ...DAILY_RULE, kind: "weekdays", weekdays: [1, 3, 5] },
  },
];
