import { fromHundredths } from "@inchstone/domain";
import ChartColumn from "lucide-react-native/icons/chart-no-axes-column";
import { type ReactNode, useState } from "react";
import { useFormatter } from "../../components/appContexts";
import { EmptyState } from "../../components/EmptyState";
import { MessageCard } from "../../components/MessageCard";
import { Pager } from "../../components/Pager";
import { StatGrid } from "../../components/StatGrid";
import { TabScreen } from "../../components/screen/TabScreen";
import { inflectUnit } from "../../format/units";
import { describeWeek, formatDayRange } from "../../format/weekText";
import { selectToday } from "../../store/clockSlice";
import { selectGoalSummaries } from "../../store/goals/goalSelectors";
import { useAppSelector } from "../../store/hooks";
import { usePullToRefresh } from "../account/usePullToRefresh";
import { CreateGoalButton } from "../goals/CreateGoalButton";
import { GoalRatesCard } from "./GoalRatesCard";
import { LongestStreaksSection } from "./LongestStreaksSection";
import { RecentMilestonesSection } from "./RecentMilestonesSection";
import { selectWeekStats } from "./statsSelectors";
import { WeekCompletionCard } from "./WeekCompletionCard";

export function StatsScreen(): ReactNode {
  const formatter = useFormatter();
  const pullToRefresh = usePullToRefresh();
  const [weekOffset, setWeekOffset] = useState(0);
  const today = useAppSelector(selectToday);
  const hasGoals = useAppSelector((state) => selectGoalSummaries(state).length > 0);
  const stats = useAppSelector((state) => selectWeekStats(state, weekOffset));

  if (!hasGoals) {
    return (
      <TabScreen title="Stats" pullToRefresh={pullToRefresh}>
        <EmptyState
          icon={ChartColumn}
          title="No stats yet"
          message="Create a goal and log it once to see your weeks, streaks and milestones."
        >
          <CreateGoalButton variant="full" />
        </EmptyState>
      </TabScreen>
    );
  }

  const totals = stats.unitTotals.map(({ unit, total }) => {
    const amount = fromHundredths(total);
    return { label: inflectUnit(unit, amount), value: formatter.formatShortAmount(amount) };
  });

  return (
    <TabScreen
      title={describeWeek(stats.week, today)}
      overline={formatDayRange(formatter, stats.week)}
      pullToRefresh={pullToRefresh}
      actions={
        <Pager
          unit="week"
          hasPrevious={stats.hasEarlierWeek}
          hasNext={weekOffset < 0}
          onStep={(step) => setWeekOffset(weekOffset + step)}
        />
      }
    >
      <WeekCompletionCard stats={stats} />
      {totals.length > 0 ? (
        <StatGrid stats={totals} />
      ) : (
        <MessageCard
          icon={ChartColumn}
          title="Nothing logged"
          message="Totals start with the first entry."
        />
      )}
      <GoalRatesCard />
      <LongestStreaksSection />
      <RecentMilestonesSection />
    </TabScreen>
  );
}
