import type { ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "../../../components/EmptyState";
import { ListCard } from "../../../components/list/ListCard";
import { SectionedList } from "../../../components/list/SectionedList";
import { StackScreen } from "../../../components/screen/StackScreen";
import { selectGoalsByStatus } from "../../../store/goals/goalSelectors";
import { useAppSelector } from "../../../store/hooks";
import { CreateGoalButton } from "../CreateGoalButton";
import { ArchivedGoalsRow } from "./ArchivedGoalsRow";
import { GoalListRow, getGoalKey } from "./GoalListRow";

export function AllGoalsScreen(): ReactNode {
  const active = useAppSelector((state) => selectGoalsByStatus(state, "active"));
  const completed = useAppSelector((state) => selectGoalsByStatus(state, "completed"));
  return (
    <StackScreen title="All goals" actions={<CreateGoalButton variant="icon" />}>
      <SectionedList
        sections={[
          { title: "Active", items: active.filter(({ goal, today }) => goal.startDate <= today) },
          {
            title: "Not started",
            items: active.filter(({ goal, today }) => goal.startDate > today),
          },
          { title: "Completed", items: completed },
        ]}
        getKey={getGoalKey}
        renderRow={(summary) => <GoalListRow summary={summary} />}
        emptyState={
          <View className="pb-6">
            <EmptyState
              title="No active goals"
              message="Create a goal, or restore one from the archive."
            />
          </View>
        }
        footer={
          <ListCard>
            <ArchivedGoalsRow />
          </ListCard>
        }
      />
    </StackScreen>
  );
}
