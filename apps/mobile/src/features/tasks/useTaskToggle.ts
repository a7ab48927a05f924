import { isScheduled, type TaskOccurrence } from "@inchstone/domain";
import { useFormatter, useServices } from "../../components/appContexts";
import { restoreOccurrence, toggleOccurrence } from "../../store/tasks/taskThunks";
import { useSave } from "../useSave";
import { useUndoableSave } from "../useUndoableSave";

/** The returned function checks or unchecks an occurrence. */
export function useTaskToggle(): (occurrence: TaskOccurrence) => Promise<boolean> {
  const { haptics } = useServices();
  const { formatDate } = useFormatter();
  const saveChange = useSave();
  const saveWithUndo = useUndoableSave();
  return (occurrence) => {
    haptics.playImpact();
    const change = toggleOccurrence(occurrence);
    if (isScheduled(occurrence)) return saveChange(change);
    // The row disappears with its completion, so a second tap could not check it again.
    return saveWithUndo({
      change,
      undo: restoreOccurrence(occurrence),
      message: `“${occurrence.task.title}” is no longer due on ${formatDate(occurrence.date)}`,
    });
  };
}
