import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useFormatter } from "../../components/appContexts";
import { EmptyState } from "../../components/EmptyState";
import { ListCard } from "../../components/list/ListCard";
import { ListRow } from "../../components/list/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { describeSchedule } from "../../format/scheduleText";
import { useAppSelector } from "../../store/hooks";
import { selectWeekStart } from "../../store/settings";
import { SignInPrompt } from "../account/SignInPrompt";
import { CreateGoalButton } from "../goals/CreateGoalButton";
import { GoalIconTile } from "../goals/GoalIconTile";
import { GOAL_IDEAS } from "../goals/goalIdeas";

export function EmptyDashboard(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const weekStart = useAppSelector(selectWeekStart);
  return (
    <>
      <EmptyState
        title="No goals yet"
        message="Pick one small thing to do regularly. Logging it takes one tap."
      >
        <CreateGoalButton variant="full" />
      </EmptyState>
      <SectionHeader title="Or start from an idea" />
      <ListCard>
        {GOAL_IDEAS.map((idea) => (
          <ListRow
            key={idea.name}
            leading={<GoalIconTile goal={idea} />}
            title={idea.name}
            subtitle={`${formatter.formatQuantity(idea.target, idea.unit)} ${describeSchedule(formatter, idea.rule, weekStart).phrase}`}
            onPress={() => navigation.navigate("GoalEditor", { idea })}
          />
        ))}
      </ListCard>
      <SignInPrompt />
    </>
  );
}
