import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { memo, type ReactNode } from "react";
import { useFormatter } from "../../components/appContexts";
import { ListCard } from "../../components/list/ListCard";
import { ListRow } from "../../components/list/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { joinDetails } from "../../format/joinDetails";
import type { GoalSummary } from "../../store/goals/goalSummary";
import { QuickAddButton } from "../entries/QuickAddButton";
import { GoalIconTile } from "../goals/GoalIconTile";
import { describeProgress } from "../goals/progressText";

const ComingUpRow = memo(function ComingUpRow({ summary }: { summary: GoalSummary }): ReactNode {
  const { goal, currentPeriod: period } = summary;
  const navigation = useNavigation();
  const formatter = useFormatter();
  if (!period) return null;

  const isMet = period.status === "met";
  return (
    <ListRow
      leading={<GoalIconTile goal={goal} badge={isMet ? Check : undefined} />}
      title={goal.name}
      subtitle={joinDetails(
        describeProgress(formatter, period, goal.unit),
        `due ${formatter.formatInlineDate(period.endDay)}`,
        isMet && "Met",
      )}
      control={<QuickAddButton goal={goal} />}
      onPress={() => navigation.navigate("GoalDetail", { goalId: goal.id })}
    />
  );
});

export function ComingUpSection({ summaries }: { summaries: GoalSummary[] }): ReactNode {
  return (
    <>
      <SectionHeader title="Coming up" />
      <ListCard>
        {summaries.map((summary) => (
          <ComingUpRow key={summary.goal.id} summary={summary} />
        ))}
      </ListCard>
    </>
  );
}
