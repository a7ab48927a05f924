import {
  type Achievement,
  findNextStreakThreshold,
  fromHundredths,
  getMilestoneStreakUnit,
  type MilestoneType,
  sumThroughDay,
  toDayIndex,
  toHundredths,
} from "@inchstone/domain";
import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import Sprout from "lucide-react-native/icons/sprout";
import Trophy from "lucide-react-native/icons/trophy";
import type { IconComponent } from "../../components/Icon";
import type { Formatter } from "../../format/createFormatter";
import { formatCount, inflectUnit } from "../../format/units";
import type { GoalSummary } from "../../store/goals/goalSummary";
import { describeResult, describeStreak } from "../goals/progressText";

export const MILESTONE_ICONS: Record<MilestoneType, IconComponent> = {
  firstLog: Sprout,
  streak: Flame,
  total: Trophy,
  goalCompleted: Flag,
};

type MilestoneText = { title: string; shortTitle: string };

export function describeMilestone(
  formatter: Formatter,
  summary: GoalSummary,
  achievement: Achievement,
): MilestoneText {
  const { threshold, totalAmount, totalUnit } = achievement;
  switch (achievement.type) {
    case "firstLog":
      return { title: "First log", shortTitle: "First log" };
    case "goalCompleted":
      return { title: "Goal completed", shortTitle: "Completed" };
    case "streak": {
      const unit = getMilestoneStreakUnit(summary, threshold);
      const title = describeStreak(threshold, unit);
      return { title, shortTitle: unit === "period" ? title : formatCount(threshold, unit) };
    }
    case "total": {
      const amount = totalAmount ?? fromHundredths(threshold * toHundredths(summary.goal.target));
      const unit = totalUnit ?? summary.goal.unit;
      return {
        title: `${formatter.formatQuantity(amount, unit)} in total`,
        shortTitle: `${formatter.formatShortAmount(amount)} ${inflectUnit(unit, amount)}`,
      };
    }
  }
}

/** The next streak milestone that an active goal can earn. */
export function findNextStreak(summary: GoalSummary, earned: Achievement[]): Achievement | null {
  const thresholds = earned
    .filter(({ type }) => type === "streak")
    .map(({ threshold }) => threshold);
  const threshold = findNextStreakThreshold(Math.max(summary.stats.bestStreak, ...thresholds));
  return threshold === null || summary.status !== "active" ? null : { type: "streak", threshold };
}

/** The lines below the title of a celebration. */
export function listCelebrationLines(
  formatter: Formatter,
  summary: GoalSummary,
  earned: Achievement[],
): string[] {
  const { goal, dailyTotals, today } = summary;
  const total = fromHundredths(sumThroughDay(dailyTotals, toDayIndex(today)));
  const since =
    dailyTotals.startDay >= toDayIndex(today)
      ? "so far"
      : `since ${formatter.formatDate(dailyTotals.startDay, "long")}`;
  const nextStreak = findNextStreak(summary, earned);
  const lines: string[] = [];
  if (summary.status === "completed") lines.push(`${describeResult(summary)}.`);
  if (total > 0) lines.push(`${formatter.formatQuantity(total, goal.unit)} ${since}.`);
  if (nextStreak)
    lines.push(`Next milestone: ${describeMilestone(formatter, summary, nextStreak).shortTitle}.`);
  return lines;
}
