import { useNavigation } from "@react-navigation/native";
import LayoutList from "lucide-react-native/icons/layout-list";
import type { ReactNode } from "react";
import { useFormatter } from "../../components/appContexts";
import { IconButton } from "../../components/IconButton";
import { ListCard } from "../../components/list/ListCard";
import { ListRow } from "../../components/list/ListRow";
import { TabScreen } from "../../components/screen/TabScreen";
import { selectToday } from "../../store/clockSlice";
import { useAppSelector } from "../../store/hooks";
import { selectHasEnabledReminder } from "../../store/reminders/reminderSelectors";
import { usePullToRefresh } from "../account/usePullToRefresh";
import { CreateGoalButton } from "../goals/CreateGoalButton";
import { PermissionBanner } from "../reminders/PermissionBanner";
import { TodayTasksSection } from "../tasks/TodayTasksSection";
import { ComingUpSection } from "./ComingUpSection";
import { selectDashboardGoals } from "./dashboardSelectors";
import { EmptyDashboard } from "./EmptyDashboard";
import { TodayGoalsSection } from "./TodayGoalsSection";
import { WeekStrip } from "./WeekStrip";

export function DashboardScreen(): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const pullToRefresh = usePullToRefresh();
  const today = useAppSelector(selectToday);
  const hasEnabledReminder = useAppSelector(selectHasEnabledReminder);
  const { goalCount, dueToday, comingUp } = useAppSelector(selectDashboardGoals);
  const unlistedCount = goalCount - dueToday.length - comingUp.length;
  const openAllGoals = (): void => navigation.navigate("AllGoals");

  const actions = (
    <>
      <IconButton label="All goals" icon={LayoutList} onPress={openAllGoals} />
      <CreateGoalButton variant="icon" />
    </>
  );

  return (
    <TabScreen
      title="Today"
      overline={formatDate(today, "full")}
      actions={goalCount > 0 && actions}
      pullToRefresh={pullToRefresh}
    >
      {hasEnabledReminder && <PermissionBanner />}
      {goalCount > 0 && <WeekStrip />}
      {goalCount > 0 && <TodayGoalsSection summaries={dueToday} />}
      <TodayTasksSection />
      {comingUp.length > 0 && <ComingUpSection summaries={comingUp} />}
      {unlistedCount > 0 && (
        <ListCard>
          <ListRow
            icon={LayoutList}
            title="See all goals"
            value={`${unlistedCount} more`}
            onPress={openAllGoals}
          />
        </ListCard>
      )}
      {goalCount === 0 && <EmptyDashboard />}
    </TabScreen>
  );
}
