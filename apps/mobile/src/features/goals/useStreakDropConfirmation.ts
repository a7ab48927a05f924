import { calculateGoalStats, type GoalContext } from "@inchstone/domain";
import { useConfirmation } from "../../components/overlay/useChoiceSheet";
import type { GoalSummary } from "../../store/goals/goalSummary";

type GoalChange = { before: GoalSummary; after: GoalContext };

function listStreakDrops({ before, after }: GoalChange): string[] {
  const { currentStreak, bestStreak } = calculateGoalStats(after);
  const { goal, stats } = before;
  if (currentStreak < stats.currentStreak) {
    return [
      `Your streak for “${goal.name}” would drop from ${stats.currentStreak} to ${currentStreak}.`,
    ];
  }
  if (bestStreak < stats.bestStreak) {
    return [
      `Your best streak for “${goal.name}” would drop from ${stats.bestStreak} to ${bestStreak}.`,
    ];
  }
  return [];
}

/** The returned function asks only if one of `changes` would lower a streak. */
export function useStreakDropConfirmation(): (changes: GoalChange[]) => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return async (changes) => {
    const drops = changes.flatMap(listStreakDrops);
    if (drops.length === 0) return true;
    return requestConfirmation({
      title: "Recalculate your history?",
      message: drops.join("\n"),
      confirmLabel: "Change anyway",
    });
  };
}
