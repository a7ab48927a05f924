import type { LocalDate } from "@inchstone/domain";
import { useNavigation } from "@react-navigation/native";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { MessageCard } from "../../components/MessageCard";
import { SectionHeader } from "../../components/SectionHeader";
import { useAppSelector } from "../../store/hooks";
import { selectTasksEnabled } from "../../store/settings";
import { selectDayOccurrences } from "../../store/tasks/taskSelectors";
import { TaskListCard } from "./TaskListCard";
import { describeOnDay } from "./taskText";

export function DayTasksSection({ date }: { date: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const occurrences = useAppSelector((state) =>
    selectTasksEnabled(state) ? selectDayOccurrences(state, date) : null,
  );
  if (!occurrences) return null;
  return (
    <>
      <SectionHeader
        title="Tasks"
        action={{ label: "Add task", onPress: () => navigation.navigate("TaskEditor", { date }) }}
      />
      {occurrences.length === 0 ? (
        <MessageCard icon={SquareCheck} title="No tasks" message="Nothing to do on this day." />
      ) : (
        <TaskListCard key={date} occurrences={occurrences} describeRow={describeOnDay} />
      )}
    </>
  );
}
