import { deriveId, EPOCH, type Task, type TaskCompletion, type TaskContext } from "../src";
import { buildCompletion, buildTask, buildUniqueId, toJanuaryDate } from "./builders";

/** A task with its own id, due on `dayOfJanuary` or without a date. */
export const buildTaskOn = (dayOfJanuary: number | null, overrides: Partial<Task> = {}) =>
  buildTask({
    id: buildUniqueId(),
    dueDate: dayOfJanuary === null ? null : toJanuaryDate(dayOfJanuary),
    ...overrides,
  });

/** "Water the plants", every Thursday from January 7. */
export const buildWeeklyTask = (overrides: Partial<Task> = {}) =>
  buildTaskOn(7, { recurrence: "weekly", recurWeekdays: [4], ...overrides });

/** Completes the occurrence on `dayOfJanuary`, by default on that day. */
export function buildTaskCompletion(task: Task, dayOfJanuary: number, completedAt?: string) {
  const occurrenceDate = toJanuaryDate(dayOfJanuary);
  return buildCompletion({
    id: deriveId(task.id, occurrenceDate),
    taskId: task.id,
    occurrenceDate,
    completedAt: completedAt ?? `${occurrenceDate}T10:00:00.000Z`,
  });
}

export const buildSkip = (task: Task, dayOfJanuary: number) =>
  buildTaskCompletion(task, dayOfJanuary, EPOCH);

/** Today is Thursday, January 14. */
export const buildTaskContext = (
  tasks: Task[],
  completions: TaskCompletion[] = [],
  overrides: Partial<TaskContext> = {},
): TaskContext => ({
  tasksById: new Map(tasks.map((task) => [task.id, task])),
  getCompletionsOn: (date) =>
    new Map(
      completions
        .filter(({ occurrenceDate }) => occurrenceDate === date)
        .map((completion) => [completion.taskId, completion]),
    ),
  today: "2027-01-14",
  timeZone: "UTC",
  ...overrides,
});
