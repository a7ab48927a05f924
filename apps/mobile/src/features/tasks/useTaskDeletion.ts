import { isRecurring, isSeriesOccurrence, type Task, type TaskOccurrence } from "@inchstone/domain";
import { useFormatter } from "../../components/appContexts";
import { useChoiceSheet } from "../../components/overlay/useChoiceSheet";
import { useAppSelector } from "../../store/hooks";
import { selectWeekStart } from "../../store/settings";
import {
  deleteTask,
  restoreOccurrence,
  restoreTask,
  skipOccurrence,
} from "../../store/tasks/taskThunks";
import { useUndoableSave } from "../useUndoableSave";
import { describeRecurrence } from "./taskText";

/**
 * The returned function deletes a task, or after a question one `occurrence` of a series, and
 * offers Undo. It resolves with whether anything was deleted.
 */
export function useTaskDeletion(): (
  task: Task,
  occurrence: TaskOccurrence | null,
) => Promise<boolean> {
  const formatter = useFormatter();
  const requestChoice = useChoiceSheet();
  const saveWithUndo = useUndoableSave();
  const weekStart = useAppSelector(selectWeekStart);

  function deleteWholeTask({ id, title }: Task): Promise<boolean> {
    return saveWithUndo({
      change: deleteTask(id),
      undo: restoreTask(id),
      message: `Deleted “${title}”`,
    });
  }

  return async (task, occurrence) => {
    if (!occurrence || !isSeriesOccurrence(occurrence)) return deleteWholeTask(task);
    const dateText = formatter.formatDate(occurrence.date);
    const scope = await requestChoice({
      title: "Delete repeating task?",
      message: isRecurring(task)
        ? `“${task.title}” repeats ${describeRecurrence(formatter, task, weekStart)}.`
        : `“${task.title}” used to repeat.`,
      choices: [
        { value: "occurrence", label: `Delete ${dateText} only`, variant: "danger" },
        { value: "series", label: "Delete all occurrences", variant: "danger" },
      ],
    });
    if (scope === undefined) return false;
    if (scope === "series") return deleteWholeTask(task);
    return saveWithUndo({
      change: skipOccurrence(occurrence),
      undo: restoreOccurrence(occurrence),
      message: `Deleted “${task.title}” on ${dateText}`,
    });
  };
}
