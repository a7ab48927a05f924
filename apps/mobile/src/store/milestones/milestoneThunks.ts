import { saveRecords } from "../data/saveRecords";
import type { AppThunk } from "../storeTypes";
import { selectGoalMilestones } from "./milestoneSelectors";

export function markMilestonesSeen(goalId: string): AppThunk<Promise<void>> {
  return saveRecords((state) => ({
    milestones: selectGoalMilestones(state, goalId)
      .filter((milestone) => !milestone.seen)
      .map((milestone) => ({ ...milestone, seen: true })),
  }));
}
