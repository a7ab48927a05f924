import {
  type ChangeSet,
  EPOCH,
  findOccurrence,
  type LocalDate,
  planCompletion,
  planSeriesMove,
  planSeriesMoveUndo,
  planTaskEdit,
  type Task,
  type TaskFields,
  type TaskOccurrence,
  type Timestamp,
} from "@inchstone/domain";
import { saveRecords } from "../data/saveRecords";
import type { AppThunk, RootState } from "../storeTypes";
import { selectTaskContext } from "./taskContext";
import { findTaskReminder, planTaskReminder, type TaskReminder } from "./taskReminder";

/** What the task editor saves. */
export type TaskInput = TaskFields & { reminder: TaskReminder | null };

/** Finds a tombstone too. */
function findStoredTask(state: RootState, taskId: string): Task | undefined {
  return Object.values(state.data.tasks)
    .flat()
    .find((task) => task.id === taskId);
}

function planDeletedAt(state: RootState, taskId: string, deletedAt: Timestamp | null): Task[] {
  const task = findStoredTask(state, taskId);
  return task ? [{ ...task, deletedAt }] : [];
}

/** A task that another device deleted while the editor was open is restored. */
export function saveTask({ reminder, ...fields }: TaskInput): AppThunk<Promise<void>> {
  return saveRecords((state, now) => ({
    ...planTaskEdit(selectTaskContext(state), findStoredTask(state, fields.id), fields, now),
    reminders: planTaskReminder(state, fields.id, fields.dueDate ? reminder : null, now),
  }));
}

/** Only the task becomes a tombstone. Its completions and reminder are hidden through it. */
export function deleteTask(taskId: string): AppThunk<Promise<void>> {
  return saveRecords((state, now) => ({ tasks: planDeletedAt(state, taskId, now) }));
}

export function restoreTask(taskId: string): AppThunk<Promise<void>> {
  return saveRecords((state) => ({ tasks: planDeletedAt(state, taskId, null) }));
}

export function moveOneTimeTask(
  taskId: string,
  dueDate: LocalDate | null,
): AppThunk<Promise<void>> {
  return saveRecords((state, now) => {
    const context = selectTaskContext(state);
    const task = context.tasksById.get(taskId);
    return task ? planTaskEdit(context, task, { ...task, dueDate }, now) : {};
  });
}

/** `buildChanges` gets the occurrence as it is when the change runs. If it is gone, nothing is saved. */
function updateOccurrence(
  { task, date }: TaskOccurrence,
  buildChanges: (latest: TaskOccurrence, state: RootState, now: Timestamp) => Partial<ChangeSet>,
): AppThunk<Promise<void>> {
  return saveRecords((state, now) => {
    const context = selectTaskContext(state);
    const latestTask = context.tasksById.get(task.id);
    const latest = latestTask && findOccurrence(context, latestTask, date);
    return latest ? buildChanges(latest, state, now) : {};
  });
}

export function toggleOccurrence(occurrence: TaskOccurrence): AppThunk<Promise<void>> {
  return updateOccurrence(occurrence, (latest, state, now) => {
    const toggled = { ...latest, completedAt: latest.completedAt ? null : now };
    return { completions: planCompletion(selectTaskContext(state), toggled, now) };
  });
}

export function skipOccurrence(occurrence: TaskOccurrence): AppThunk<Promise<void>> {
  return updateOccurrence(occurrence, (latest, state, now) => ({
    completions: planCompletion(selectTaskContext(state), { ...latest, completedAt: EPOCH }, now),
  }));
}

export function moveSeriesOccurrence(
  occurrence: TaskOccurrence,
  dueDate: LocalDate,
): AppThunk<Promise<void>> {
  return updateOccurrence(occurrence, (latest, state, now) => {
    const changes = planSeriesMove(selectTaskContext(state), latest, dueDate, now);
    const reminder = findTaskReminder(state, latest.task.id);
    const reminders = changes.tasks.flatMap((copy) =>
      planTaskReminder(state, copy.id, reminder, now),
    );
    return { ...changes, reminders };
  });
}

/** Stores the `completedAt` of `occurrence` again, which undoes a skip or an uncheck. */
export function restoreOccurrence(occurrence: TaskOccurrence): AppThunk<Promise<void>> {
  return saveRecords((state, now) => ({
    completions: planCompletion(selectTaskContext(state), occurrence, now),
  }));
}

export function undoSeriesMove(
  occurrence: TaskOccurrence,
  copyId: string,
): AppThunk<Promise<void>> {
  return saveRecords((state, now) =>
    planSeriesMoveUndo(selectTaskContext(state), occurrence, copyId, now),
  );
}
