import { fromHundredths, toHundredths } from "../amount/hundredths";
import { MAX_DAY, toDayIndex } from "../date/dayIndex";
import { deriveId } from "../deriveId";
import { sumThroughDay } from "../goal/dailyTotals";
import type { GoalContext } from "../goal/goalContext";
import { findFirstStreak, type GoalStats, getStreakUnit, type StreakUnit } from "../goal/goalStats";
import { getValuesOn } from "../goal/revisions";
import { EPOCH, type Milestone, type MilestoneType, type Timestamp } from "../records";

const STREAK_THRESHOLDS = [3, 7, 14, 30, 100, 365];
const TOTAL_THRESHOLDS = [10, 100, 1000];
const TYPES_BY_PRIORITY: MilestoneType[] = ["goalCompleted", "streak", "total", "firstLog"];

/** What a goal has reached, before it is stored as a milestone. */
export type Achievement = Pick<Milestone, "type" | "threshold" | "totalAmount" | "totalUnit">;

export const COMPLETION_ACHIEVEMENT: Achievement = { type: "goalCompleted", threshold: 1 };

/** Everything that the goal's entries reach, whether or not it was granted before. */
export function listEntryAchievements(context: GoalContext, stats: GoalStats): Achievement[] {
  const { goal, dailyTotals, today } = context;
  if (dailyTotals.sum === 0) return [];
  const target = toHundredths(getValuesOn(context, today).target);
  const lifetimeTotal = sumThroughDay(dailyTotals, toDayIndex(today));
  const streaks = STREAK_THRESHOLDS.filter((threshold) => stats.bestStreak >= threshold);
  const multiples = TOTAL_THRESHOLDS.filter((threshold) => lifetimeTotal >= threshold * target);
  return [
    { type: "firstLog", threshold: 1 },
    ...streaks.map((threshold): Achievement => ({ type: "streak", threshold })),
    ...multiples.map(
      (threshold): Achievement => ({
        type: "total",
        threshold,
        totalAmount: fromHundredths(threshold * target),
        totalUnit: goal.unit,
      }),
    ),
  ];
}

/**
 * Milestones for the `achievements` that `existing` lacks. Their `updatedAt` is the epoch, so they
 * never replace the same milestone that another device has marked as seen.
 */
export function createMissingMilestones(
  goalId: string,
  achievements: Achievement[],
  existing: readonly Milestone[],
  achievedAt: Timestamp,
): Milestone[] {
  return achievements
    .filter(
      ({ type, threshold }) =>
        !existing.some((other) => other.type === type && other.threshold === threshold),
    )
    .map((achievement) => ({
      id: deriveId(goalId, achievement.type, achievement.threshold),
      goalId,
      ...achievement,
      achievedAt,
      seen: false,
      updatedAt: EPOCH,
      deletedAt: null,
    }));
}

/** Sorts the milestone that titles a shared celebration first. */
export function compareMilestonePriority(first: Milestone, second: Milestone): number {
  const typeOrder = TYPES_BY_PRIORITY.indexOf(first.type) - TYPES_BY_PRIORITY.indexOf(second.type);
  return typeOrder || second.threshold - first.threshold;
}

/** The smallest streak threshold above `length`, or null after the last one. */
export function findNextStreakThreshold(length: number): number | null {
  return STREAK_THRESHOLDS.find((threshold) => threshold > length) ?? null;
}

/** The unit of the streak that earned `threshold`, which a later schedule does not change. */
export function getMilestoneStreakUnit(context: GoalContext, threshold: number): StreakUnit {
  const hasOtherKind = context.goal.revisions.some(
    ({ schedule }) => schedule.kind !== context.schedule.kind,
  );
  const streak = hasOtherKind ? findFirstStreak(context, threshold) : null;
  return getStreakUnit(context, streak ?? { startDay: 0, endDay: MAX_DAY });
}
