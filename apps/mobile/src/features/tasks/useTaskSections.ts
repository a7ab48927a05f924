import { groupTasks, type TaskGroup, type TaskOccurrence } from "@inchstone/domain";
import { useCallback, useMemo, useState } from "react";
import type { ListSection } from "../../components/list/SectionedList";
import { useAppSelector } from "../../store/hooks";
import { selectTaskContext } from "../../store/tasks/taskContext";

const SECTIONS: { group: TaskGroup; title: string }[] = [
  { group: "overdue", title: "Overdue" },
  { group: "upcoming", title: "Upcoming" },
  { group: "undated", title: "No date" },
  { group: "repeating", title: "Repeating" },
  { group: "done", title: "Done" },
];

type TaskSections = {
  sections: ListSection<TaskOccurrence>[];
  /** Keeps a row in its position while the screen is open, so a second tap lands on it too. */
  pinRow(occurrence: TaskOccurrence): void;
};

export function useTaskSections(): TaskSections {
  const context = useAppSelector(selectTaskContext);
  const [pinned, setPinned] = useState<ReadonlyMap<string, TaskOccurrence>>(new Map());

  const sections = useMemo(() => {
    const groups = groupTasks(context, pinned);
    return SECTIONS.map(({ group, title }) => ({
      title,
      detail: String(groups[group].length),
      items: groups[group],
    }));
  }, [context, pinned]);

  const pinRow = useCallback((occurrence: TaskOccurrence): void => {
    const { task, date } = occurrence;
    setPinned((current) => {
      const existing = current.get(task.id);
      const isPinned = existing?.task === task && existing.date === date;
      return isPinned ? current : new Map(current).set(task.id, occurrence);
    });
  }, []);

  return { sections, pinRow };
}
