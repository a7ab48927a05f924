import {
  addDays,
  getMovedCopyId,
  isSeriesOccurrence,
  isUndated,
  type LocalDate,
  type TaskOccurrence,
} from "@inchstone/domain";
import { useFormatter } from "../../components/appContexts";
import { useChoiceSheet } from "../../components/overlay/useChoiceSheet";
import { useDateTimePicker } from "../../components/overlay/useDateTimePicker";
import { refreshClock, selectToday } from "../../store/clockSlice";
import { useAppStore } from "../../store/hooks";
import { selectTaskContext } from "../../store/tasks/taskContext";
import {
  moveOneTimeTask,
  moveSeriesOccurrence,
  undoSeriesMove,
} from "../../store/tasks/taskThunks";
import { useUndoableSave } from "../useUndoableSave";

/** `value` is the number of days from today. */
const SHORTCUTS = [
  { value: 0, label: "Today" },
  { value: 1, label: "Tomorrow" },
  { value: 7, label: "Next week" },
];

type TaskMove = {
  /** Resolves with undefined if the user cancels, or chooses the day that the occurrence is on. */
  requestMoveDate(occurrence: TaskOccurrence): Promise<LocalDate | undefined>;
  /** Offers Undo. Resolves with false if saving failed. */
  moveOccurrence(occurrence: TaskOccurrence, date: LocalDate): Promise<boolean>;
};

export function useTaskMove(): TaskMove {
  const store = useAppStore();
  const { formatDate, formatInlineDate } = useFormatter();
  const requestChoice = useChoiceSheet();
  const pickValue = useDateTimePicker();
  const saveWithUndo = useUndoableSave();

  /** Reads the clock, because midnight can pass while the sheet is open. */
  function getDateFromToday(dayCount: number): LocalDate {
    store.dispatch(refreshClock());
    return addDays(selectToday(store.getState()), dayCount);
  }

  function describeMove(occurrence: TaskOccurrence): string {
    const { task, date } = occurrence;
    if (isUndated(occurrence)) return `“${task.title}” has no date yet.`;
    const sentence = `“${task.title}” is on ${formatDate(date, "medium")}.`;
    return isSeriesOccurrence(occurrence)
      ? `${sentence} Its other days stay as they are.`
      : sentence;
  }

  async function requestMoveDate(occurrence: TaskOccurrence): Promise<LocalDate | undefined> {
    const currentDate = isUndated(occurrence) ? null : occurrence.date;
    const choice = await requestChoice<number | "picker">({
      title: "Move to",
      message: describeMove(occurrence),
      choices: [
        ...SHORTCUTS.filter(({ value }) => getDateFromToday(value) !== currentDate),
        { value: "picker", label: "Pick a date" },
      ],
    });
    if (choice === undefined) return undefined;
    const initialValue = currentDate ?? getDateFromToday(0);
    const date =
      choice === "picker"
        ? await pickValue({ mode: "date", title: "Move to", initialValue })
        : getDateFromToday(choice);
    return date && date !== currentDate ? date : undefined;
  }

  function moveOccurrence(occurrence: TaskOccurrence, date: LocalDate): Promise<boolean> {
    const { id, title, dueDate } = occurrence.task;
    const message = `Moved “${title}” to ${formatInlineDate(date)}`;
    if (!isSeriesOccurrence(occurrence)) {
      return saveWithUndo({
        change: moveOneTimeTask(id, date),
        undo: moveOneTimeTask(id, dueDate),
        message,
      });
    }
    const copyId = getMovedCopyId(selectTaskContext(store.getState()), occurrence);
    return saveWithUndo({
      change: moveSeriesOccurrence(occurrence, date),
      undo: undoSeriesMove(occurrence, copyId),
      message,
    });
  }

  return { requestMoveDate, moveOccurrence };
}
