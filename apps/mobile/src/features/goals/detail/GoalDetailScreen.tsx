import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { SectionHeader } from "../../../components/SectionHeader";
import { StackScreen } from "../../../components/screen/StackScreen";
import { selectGoalSummary } from "../../../store/goals/goalSelectors";
import { useAppSelector } from "../../../store/hooks";
import { EntryList } from "../../entries/EntryList";
import { GoalMilestones } from "../../milestones/GoalMilestones";
import { useGoalArchiving } from "../useGoalArchiving";
import { GoalDetailFooter } from "./GoalDetailFooter";
import { GoalHeader } from "./GoalHeader";
import { GoalWeekCard } from "./GoalWeekCard";
import { HeatCalendar } from "./HeatCalendar";
import { StreakStats } from "./StreakStats";

export function GoalDetailScreen({ route }: StaticScreenProps<{ goalId: string }>): ReactNode {
  const { goalId } = route.params;
  const navigation = useNavigation();
  const setArchived = useGoalArchiving();
  const summary = useAppSelector((state) => selectGoalSummary(state, goalId));

  if (!summary) {
    return (
      <StackScreen>
        <EmptyState
          icon={Trash}
          title="This goal was deleted"
          message="Go back to see your other goals."
        />
      </StackScreen>
    );
  }

  const actions = (
    <>
      {summary.status !== "archived" && (
        <IconButton
          label="Archive"
          icon={Archive}
          onPress={() => setArchived(summary.goal, true)}
        />
      )}
      <IconButton
        label="Edit"
        icon={Pencil}
        onPress={() => navigation.navigate("GoalEditor", { goalId })}
      />
    </>
  );

  return (
    <StackScreen key={goalId} actions={actions} footer={<GoalDetailFooter summary={summary} />}>
      <EntryList
        goal={summary.goal}
        header={
          <View className="gap-2.5 pb-2.5">
            <GoalHeader summary={summary} />
            <StreakStats stats={summary.stats} />
            <GoalWeekCard summary={summary} />
            <HeatCalendar summary={summary} />
            <GoalMilestones summary={summary} />
            <SectionHeader title="Entries" />
          </View>
        }
      />
    </StackScreen>
  );
}
