import { isOverdue, type TaskOccurrence } from "@inchstone/domain";
import { useNavigation } from "@react-navigation/native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Trash from "lucide-react-native/icons/trash";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import {
  type SwipeAction,
  SwipeableRow,
  toAccessibilityProps,
} from "../../components/list/SwipeableRow";
import { Text } from "../../components/Text";
import { selectToday } from "../../store/clockSlice";
import { useAppSelector } from "../../store/hooks";
import { CheckboxMark } from "./CheckboxMark";
import { useTaskDeletion } from "./useTaskDeletion";
import { useTaskMove } from "./useTaskMove";
import { useTaskToggle } from "./useTaskToggle";

/** The occurrence is spread into the props, so that `memo` skips a row that has not changed. */
type TaskRowProps = TaskOccurrence & {
  /** Shown at the end of the row, or below the title if both do not fit on one line. */
  detail: string;
  subtitle?: string;
  /** Receives the occurrence as it is before the checkbox changes it. */
  onToggle?(occurrence: TaskOccurrence): void;
};

function useSwipeActions(occurrence: TaskOccurrence): SwipeAction[] {
  const { requestMoveDate, moveOccurrence } = useTaskMove();
  const requestDeletion = useTaskDeletion();

  async function requestMove(): Promise<void> {
    const date = await requestMoveDate(occurrence);
    if (date) await moveOccurrence(occurrence, date);
  }

  return [
    { label: "Move", icon: CalendarClock, onPress: requestMove },
    {
      label: "Delete",
      icon: Trash,
      isDestructive: true,
      onPress: () => requestDeletion(occurrence.task, occurrence),
    },
  ];
}

export const TaskRow = memo(function TaskRow({
  detail,
  subtitle,
  onToggle,
  ...occurrence
}: TaskRowProps): ReactNode {
  const navigation = useNavigation();
  const toggleTask = useTaskToggle();
  const actions = useSwipeActions(occurrence);
  const today = useAppSelector(selectToday);
  const { task, date, completedAt } = occurrence;
  const isDone = completedAt !== null;
  const isTaskOverdue = isOverdue(occurrence, today);
  const openTone = isTaskOverdue ? "danger" : "text";

  return (
    <SwipeableRow key={`${task.id}/${date}`} actions={actions}>
      <View className="min-h-row flex-row">
        <Pressable
          role="checkbox"
          aria-label={task.title}
          aria-checked={isDone}
          onPress={() => {
            onToggle?.(occurrence);
            void toggleTask(occurrence);
          }}
          className="justify-center pr-3 pl-4 active:opacity-60"
        >
          <CheckboxMark isChecked={isDone} isOverdue={isTaskOverdue} />
        </Pressable>
        <Pressable
          role="button"
          onPress={() => navigation.navigate("TaskEditor", { taskId: task.id, date })}
          className="flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-3 py-2 pr-4 active:opacity-60"
          {...toAccessibilityProps(actions)}
        >
          <View className="max-w-full">
            <Text
              weight="medium"
              tone={isDone ? "muted" : openTone}
              numberOfLines={3}
              className={isDone ? "line-through" : "no-underline"}
            >
              {task.title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            )}
          </View>
          {detail !== "" && (
            <Text variant="caption" tone={isTaskOverdue ? "danger" : "muted"}>
              {detail}
            </Text>
          )}
        </Pressable>
      </View>
    </SwipeableRow>
  );
});
