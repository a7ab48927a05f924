import {
  getDayOfMonth,
  isCumulativeRule,
  type LocalDate,
  listDueDays,
  MAX_DAY,
  planRuleChange,
  type ScheduleRule,
  toDayIndex,
  toLocalDate,
} from "@inchstone/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormatter } from "../../../components/appContexts";
import { Card } from "../../../components/Card";
import { SectionHeader } from "../../../components/SectionHeader";
import { Text } from "../../../components/Text";
import { formatCount } from "../../../format/units";
import { selectToday } from "../../../store/clockSlice";
import { selectGoalSummary } from "../../../store/goals/goalSelectors";
import { useAppSelector } from "../../../store/hooks";

const DATE_COUNT = 4;

type NextDueDatesProps = {
  goalId: string;
  rule: ScheduleRule;
  startDate: LocalDate;
  endDate: LocalDate | null;
};

function findFootnote(rule: ScheduleRule, dueDayCount: number): string | null {
  if (dueDayCount === 0) return "Nothing falls due before this goal ends.";
  if (rule.timesPerWeek)
    return `It's on your list every day. Any ${formatCount(rule.timesPerWeek, "day")} will meet the week.`;
  return isCumulativeRule(rule) ? "Progress adds up on the days before each due date." : null;
}

export function NextDueDates({ goalId, rule, startDate, endDate }: NextDueDatesProps): ReactNode {
  const { formatDate, formatDateFields } = useFormatter();
  const today = useAppSelector(selectToday);
  const summary = useAppSelector((state) => selectGoalSummary(state, goalId));
  const revisions = summary ? planRuleChange(summary, summary.goal.target, rule).revisions : [];
  const goal = { startDate, endDate, target: 1, revisions, inactiveRanges: [] };
  const dueDays = listDueDays(
    { goal, schedule: rule },
    { startDay: toDayIndex(today), endDay: MAX_DAY },
    DATE_COUNT,
  );
  const isWithinYear = dueDays.every((day) => toLocalDate(day).startsWith(today.slice(0, 4)));
  const footnote = findFootnote(rule, dueDays.length);
  return (
    <>
      <SectionHeader title="Next due" />
      <View className="flex-row gap-2">
        {dueDays.map((day) => (
          <Card
            key={day}
            accessible
            aria-label={formatDate(day, "full")}
            className="flex-1 items-center py-3"
          >
            <Text variant="caption" tone="muted" isConstrained>
              {formatDateFields(day, { weekday: "short" })}
            </Text>
            <Text variant="title" isConstrained>
              {getDayOfMonth(day)}
            </Text>
            <Text variant="caption" tone="muted" isConstrained>
              {formatDateFields(
                day,
                isWithinYear ? { month: "short" } : { month: "short", year: "numeric" },
              )}
            </Text>
          </Card>
        ))}
      </View>
      {footnote !== null && (
        <Text variant="caption" tone="muted" className="px-1">
          {footnote}
        </Text>
      )}
    </>
  );
}
