import type { Goal } from "@inchstone/domain";
import { useToast } from "../../components/toast/ToastProvider";
import { archiveGoal, restoreGoal } from "../../store/goals/goalThunks";
import { useSave } from "../useSave";

/** The returned function archives or restores a goal and confirms it with a toast. */
export function useGoalArchiving(): (goal: Goal, isArchived: boolean) => Promise<void> {
  const saveChange = useSave();
  const { showToast } = useToast();
  return async (goal, isArchived) => {
    const isSaved = await saveChange(isArchived ? archiveGoal(goal.id) : restoreGoal(goal.id));
    if (isSaved) showToast({ message: `${isArchived ? "Archived" : "Restored"} ${goal.name}` });
  };
}
