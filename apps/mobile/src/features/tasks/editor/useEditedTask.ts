import {
  findCurrentOccurrence,
  findOccurrence,
  isRecurring,
  type LocalDate,
  type Task,
  type TaskOccurrence,
} from "@inchstone/domain";
import { useState } from "react";
import { useServices } from "../../../components/appContexts";
import { useAppSelector } from "../../../store/hooks";
import { selectTaskContext } from "../../../store/tasks/taskContext";

export type TaskEditorParams = {
  /** Absent for a new task. */
  taskId?: string;
  /** The occurrence to open, by default the current one. For a new task its date, by default today. */
  date?: LocalDate;
};

export type EditedTask = {
  /** Created once for a new task, so a retry stores one record. */
  taskId: string;
  /** The date that the editor was opened on. */
  date: LocalDate;
  isNew: boolean;
  /** The stored task. Undefined for a new task and for one that was deleted since. */
  task: Task | undefined;
  occurrence: TaskOccurrence | null;
};

/** Resolves `params` once, and then follows that task and occurrence in the store. */
export function useEditedTask(params: TaskEditorParams): EditedTask {
  const { generateId } = useServices();
  const context = useAppSelector(selectTaskContext);
  const [target] = useState(() => {
    const task = params.taskId ? context.tasksById.get(params.taskId) : undefined;
    const currentDate = task && findCurrentOccurrence(context, task)?.date;
    return {
      taskId: task?.id ?? generateId(),
      date: params.date ?? currentDate ?? context.today,
      isNew: !task,
    };
  });

  const task = target.isNew ? undefined : context.tasksById.get(target.taskId);
  if (!task) return { ...target, task, occurrence: null };
  // Another device can move a one-time task to another date.
  const movedOccurrence = isRecurring(task) ? null : findCurrentOccurrence(context, task);
  return {
    ...target,
    task,
    occurrence: findOccurrence(context, task, target.date) ?? movedOccurrence,
  };
}
