import type { NavigatorScreenParams } from "@react-navigation/native";
import type { CalendarParams } from "../features/calendar/CalendarScreen";
import type { GoalEditorParams } from "../features/goals/editor/useGoalEditor";
import type { SchedulePickerParams } from "../features/goals/schedule/SchedulePickerScreen";
import type { TaskEditorParams } from "../features/tasks/TaskEditorScreen";

export type TabRoutes = {
  Today: undefined;
  Calendar: CalendarParams;
  Stats: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  GoalDetail: { goalId: string };
  GoalEditor: GoalEditorParams;
  SchedulePicker: SchedulePickerParams;
  AllGoals: undefined;
  ArchivedGoals: undefined;
  MilestoneHistory: undefined;
  TaskEditor: TaskEditorParams;
  AllTasks: undefined;
  SignIn: undefined;
  Account: undefined;
};

// Types `useNavigation()` in features, which must not import this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
