import type { TaskOccurrence } from "@inchstone/domain";
import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useFormatter } from "../../components/appContexts";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { SectionedList } from "../../components/list/SectionedList";
import { StackScreen } from "../../components/screen/StackScreen";
import { selectToday } from "../../store/clockSlice";
import { useAppSelector } from "../../store/hooks";
import { selectTasksEnabled, selectWeekStart } from "../../store/settings";
import { TaskRow } from "./TaskRow";
import { describeDueDate, describeSeries } from "./taskText";
import { useTaskSections } from "./useTaskSections";

function getTaskKey({ task }: TaskOccurrence): string {
  return task.id;
}

export function AllTasksScreen(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const tasksEnabled = useAppSelector(selectTasksEnabled);
  const { sections, pinRow } = useTaskSections();

  // Another device can switch the mode off while this screen is open.
  if (!tasksEnabled) {
    return (
      <StackScreen title="All tasks">
        <EmptyState
          icon={ListChecks}
          title="Tasks are off"
          message="Your tasks are kept. Turn Tasks on in Settings to see them again."
        />
      </StackScreen>
    );
  }

  const hasTasks = sections.some(({ items }) => items.length > 0);
  const addButtonProps = {
    label: "Add task",
    icon: Plus,
    variant: "primary",
    onPress: () => navigation.navigate("TaskEditor", {}),
  } as const;

  return (
    <StackScreen title="All tasks" actions={hasTasks && <IconButton {...addButtonProps} />}>
      <SectionedList
        sections={sections}
        getKey={getTaskKey}
        renderRow={(occurrence) => (
          <TaskRow
            {...occurrence}
            detail={describeDueDate(formatter, occurrence)}
            subtitle={describeSeries(formatter, occurrence.task, weekStart, today)}
            onToggle={pinRow}
          />
        )}
        emptyState={
          <EmptyState
            icon={ListChecks}
            title="No tasks yet"
            message="Keep your to-dos beside your goals. They can happen once or repeat."
          >
            <Button {...addButtonProps} />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
