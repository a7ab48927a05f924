import { calculateLifetimeCompletion } from "@inchstone/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useFormatter } from "../../../components/appContexts";
import { ListRow } from "../../../components/list/ListRow";
import type { Formatter } from "../../../format/createFormatter";
import { joinDetails } from "../../../format/joinDetails";
import { describeSchedule } from "../../../format/scheduleText";
import type { GoalSummary } from "../../../store/goals/goalSummary";
import { GoalIconTile } from "../GoalIconTile";
import { describeNextDueDay, describeTarget } from "../progressText";
import { getCurrentStreak, StreakBadge } from "../StreakBadge";

export function getGoalKey(summary: GoalSummary): string {
  return summary.goal.id;
}

function describeGoal(formatter: Formatter, summary: GoalSummary): string {
  const { goal, schedule, status, stats, weekStart } = summary;
  if (status === "completed" && goal.endDate) {
    const { rate } = calculateLifetimeCompletion(stats);
    return joinDetails(
      `Completed ${formatter.formatDate(goal.endDate)}`,
      rate !== null && formatter.formatPercent(rate),
    );
  }
  if (status === "archived" || summary.isDueToday) return describeTarget(formatter, summary);
  return joinDetails(
    describeSchedule(formatter, schedule, weekStart).label,
    describeNextDueDay(formatter, summary),
  );
}

export function GoalListRow({
  summary,
  control,
}: {
  summary: GoalSummary;
  control?: ReactNode;
}): ReactNode {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { goal, status } = summary;
  return (
    <ListRow
      leading={<GoalIconTile goal={goal} />}
      title={goal.name}
      subtitle={describeGoal(formatter, summary)}
      value={status === "active" && <StreakBadge {...getCurrentStreak(summary)} />}
      control={control}
      onPress={() => navigation.navigate("GoalDetail", { goalId: goal.id })}
    />
  );
}
