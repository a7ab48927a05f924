import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import SquareCheck from "lucide-react-native/icons/square-check";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/list/ListRow";
import { MessageCard } from "../../components/MessageCard";
import { SectionHeader } from "../../components/SectionHeader";
import { useAppSelector } from "../../store/hooks";
import { selectTasksEnabled } from "../../store/settings";
import { selectTodayOccurrences } from "../../store/tasks/taskSelectors";
import { TaskListCard } from "./TaskListCard";
import { describeOnToday } from "./taskText";

/** Memoized, because the dashboard renders again whenever a goal is logged. */
export const TodayTasksSection = memo(function TodayTasksSection(): ReactNode {
  const navigation = useNavigation();
  const occurrences = useAppSelector((state) =>
    selectTasksEnabled(state) ? selectTodayOccurrences(state) : null,
  );
  if (!occurrences) return null;

  const allTasksRow = (
    <ListRow
      leading={
        <View className="w-6 items-center">
          <Icon icon={ListChecks} tone="muted" />
        </View>
      }
      title="All tasks"
      onPress={() => navigation.navigate("AllTasks")}
    />
  );

  return (
    <>
      <SectionHeader
        title="Today's tasks"
        action={{ label: "Add task", onPress: () => navigation.navigate("TaskEditor", {}) }}
      />
      {occurrences.length === 0 && (
        <MessageCard
          icon={SquareCheck}
          title="No tasks for today"
          message="Add a to-do, once or repeating."
        />
      )}
      <TaskListCard occurrences={occurrences} describeRow={describeOnToday} footer={allTasksRow} />
    </>
  );
});
