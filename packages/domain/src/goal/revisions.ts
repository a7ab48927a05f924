import { addDays, toDayIndex, toLocalDate } from "../date/dayIndex";
import type { GoalRevision, LocalDate, ScheduleRule } from "../records";
import { isSameRule, normalizeRule } from "../schedule/scheduleRule";
import type { GoalContext, GoalPlan } from "./goalContext";
import { findPeriodOn, type GoalPeriod } from "./periods";

export type RuleChangePlan = {
  /** The first date that the new values judge. Null if no past date keeps the old values. */
  effectiveDate: LocalDate | null;
  revisions: GoalRevision[];
};

/** The target and schedule that judge `date`. */
export function getValuesOn(
  { goal, schedule }: GoalPlan,
  date: LocalDate,
): Omit<GoalRevision, "validThrough"> {
  const revision = goal.revisions.find(({ validThrough }) => validThrough >= date);
  return revision ?? { target: goal.target, schedule: normalizeRule(schedule) };
}

/** The future date from which the goal's current values apply, or null if they already do. */
export function findPendingDate({ goal, today }: GoalContext): LocalDate | null {
  const validThrough = goal.revisions.at(-1)?.validThrough;
  return validThrough && validThrough >= today ? addDays(validThrough, 1) : null;
}

function getEffectiveDate(
  period: GoalPeriod | null,
  rule: ScheduleRule,
  today: LocalDate,
): LocalDate {
  if (period?.status === "met") return toLocalDate(period.endDay + 1);
  return period?.segment.rule.kind === rule.kind ? toLocalDate(period.startDay) : today;
}

/** Decides when a new `target` and `rule` take effect, so that they do not rescore the past. */
export function planRuleChange(
  context: GoalContext,
  target: number,
  rule: ScheduleRule,
): RuleChangePlan {
  const { goal, schedule, dailyTotals, today } = context;
  if (target === goal.target && isSameRule(rule, schedule)) {
    return { effectiveDate: findPendingDate(context), revisions: goal.revisions };
  }

  const period = findPeriodOn(context, toDayIndex(today));
  const hasEarlierEntry = dailyTotals.startDay < (period?.startDay ?? toDayIndex(today));
  if (!hasEarlierEntry) return { effectiveDate: null, revisions: [] };

  const effectiveDate = getEffectiveDate(period, rule, today);
  const validThrough = addDays(effectiveDate, -1);
  const earlierRevisions = goal.revisions.filter(
    (revision) => revision.validThrough < validThrough,
  );
  const revision = { ...getValuesOn(context, validThrough), validThrough };
  // Changing back needs no revision, whose boundary would split the current period.
  const isReverted = revision.target === target && isSameRule(revision.schedule, rule);
  return {
    effectiveDate,
    revisions: isReverted ? earlierRevisions : [...earlierRevisions, revision],
  };
}
