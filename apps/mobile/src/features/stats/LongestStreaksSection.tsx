import { getStreakUnit, toDayIndex } from "@inchstone/domain";
import { useNavigation } from "@react-navigation/native";
import Flame from "lucide-react-native/icons/flame";
import { type ReactNode, useState } from "react";
import { useFormatter } from "../../components/appContexts";
import { ListCard } from "../../components/list/ListCard";
import { ListRow } from "../../components/list/ListRow";
import { MessageCard } from "../../components/MessageCard";
import { SectionHeader } from "../../components/SectionHeader";
import { formatDayRange } from "../../format/weekText";
import type { GoalSummary } from "../../store/goals/goalSummary";
import { useAppSelector } from "../../store/hooks";
import { GoalIconTile } from "../goals/GoalIconTile";
import { StreakBadge } from "../goals/StreakBadge";
import { selectLongestStreaks } from "./statsSelectors";

const COLLAPSED_ROW_COUNT = 3;

function StreakRow({ summary }: { summary: GoalSummary }): ReactNode {
  const { goal, stats, status, today } = summary;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const startDay = stats.bestStreakStartDay;
  // A week or a month can be met before it ends.
  const endDay = Math.min(stats.bestStreakEndDay, toDayIndex(today));
  const isOngoing = status === "active" && stats.currentStreak === stats.bestStreak;
  return (
    <ListRow
      leading={<GoalIconTile goal={goal} />}
      title={goal.name}
      subtitle={formatDayRange(formatter, { startDay, endDay }, formatter.formatInlineDate(endDay))}
      value={
        <StreakBadge
          length={stats.bestStreak}
          unit={getStreakUnit(summary, { startDay, endDay })}
          isHighlighted={isOngoing}
        />
      }
      hasChevron={false}
      onPress={() => navigation.navigate("GoalDetail", { goalId: goal.id })}
    />
  );
}

export function LongestStreaksSection(): ReactNode {
  const summaries = useAppSelector(selectLongestStreaks);
  const [isExpanded, setIsExpanded] = useState(false);
  const toggle = {
    label: isExpanded ? "Show fewer" : "Show all",
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader
        title="Longest streaks"
        action={summaries.length > COLLAPSED_ROW_COUNT ? toggle : undefined}
      />
      {summaries.length === 0 ? (
        <MessageCard icon={Flame} title="No streaks yet" message="Meet a target to start one." />
      ) : (
        <ListCard>
          {(isExpanded ? summaries : summaries.slice(0, COLLAPSED_ROW_COUNT)).map((summary) => (
            <StreakRow key={summary.goal.id} summary={summary} />
          ))}
        </ListCard>
      )}
    </>
  );
}
