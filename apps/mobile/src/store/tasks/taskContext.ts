import type { LocalDate, Task, TaskCompletion, TaskContext } from "@inchstone/domain";
import { weakMapMemoize } from "@reduxjs/toolkit";
import type { Partition, Partitions } from "../data/dataState";
import { listMonthPartitions, toMonthKey } from "../data/partitions";
import type { ClockState, RootState } from "../storeTypes";

/** By `occurrenceDate`, then by task id. */
type CompletionIndex = Map<LocalDate, Map<string, TaskCompletion>>;

const NO_COMPLETIONS: ReadonlyMap<string, TaskCompletion> = new Map();

const indexTasks = weakMapMemoize((partitions: Partitions<Task>): Map<string, Task> => {
  const tasks = Object.values(partitions).flat();
  return new Map(tasks.filter((task) => !task.deletedAt).map((task) => [task.id, task]));
});

const indexCompletions = weakMapMemoize(
  (...partitions: Partition<TaskCompletion>[]): CompletionIndex => {
    const index: CompletionIndex = new Map();
    for (const completion of partitions.flat()) {
      if (completion.deletedAt) continue;
      const completionsByTask = index.get(completion.occurrenceDate) ?? new Map();
      index.set(completion.occurrenceDate, completionsByTask.set(completion.taskId, completion));
    }
    return index;
  },
);

/** A month of completions is indexed when a rule first reads it, and again only if it changes. */
const createTaskContext = weakMapMemoize(
  (
    tasks: Partitions<Task>,
    completions: Partitions<TaskCompletion>,
    clock: ClockState,
  ): TaskContext => {
    const indexMonth = weakMapMemoize(
      (monthKey: string): CompletionIndex =>
        indexCompletions(
          ...listMonthPartitions(completions, monthKey).map(([, partition]) => partition),
        ),
    );
    return {
      ...clock,
      tasksById: indexTasks(tasks),
      getCompletionsOn: (date) => indexMonth(toMonthKey(date)).get(date) ?? NO_COMPLETIONS,
    };
  },
);

/** Keeps its reference until a task, a completion, the date or the time zone changes. */
export function selectTaskContext({ data, clock }: RootState): TaskContext {
  return createTaskContext(data.tasks, data.completions, clock);
}
