import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { AccountScreen } from "../features/account/AccountScreen";
import { SignInScreen } from "../features/account/SignInScreen";
import { GoalDetailScreen } from "../features/goals/detail/GoalDetailScreen";
import { GoalEditorScreen } from "../features/goals/editor/GoalEditorScreen";
import { AllGoalsScreen } from "../features/goals/list/AllGoalsScreen";
import { ArchivedGoalsScreen } from "../features/goals/list/ArchivedGoalsScreen";
import { SchedulePickerScreen } from "../features/goals/schedule/SchedulePickerScreen";
import { MilestoneHistoryScreen } from "../features/milestones/MilestoneHistoryScreen";
import { AllTasksScreen } from "../features/tasks/AllTasksScreen";
import { TaskEditorScreen } from "../features/tasks/TaskEditorScreen";
import type { StackRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

/** Not `presentation: "modal"`: iOS would draw the editor over sheets and toasts. */
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 300,
};

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
      <Stack.Screen name="GoalEditor" component={GoalEditorScreen} options={EDITOR_OPTIONS} />
      <Stack.Screen name="SchedulePicker" component={SchedulePickerScreen} />
      <Stack.Screen name="AllGoals" component={AllGoalsScreen} />
      <Stack.Screen name="ArchivedGoals" component={ArchivedGoalsScreen} />
      <Stack.Screen name="MilestoneHistory" component={MilestoneHistoryScreen} />
      <Stack.Screen name="TaskEditor" component={TaskEditorScreen} options={EDITOR_OPTIONS} />
      <Stack.Screen name="AllTasks" component={AllTasksScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
    </Stack.Navigator>
  );
}
