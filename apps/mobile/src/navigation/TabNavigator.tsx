import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { CalendarScreen } from "../features/calendar/CalendarScreen";
import { DashboardScreen } from "../features/dashboard/DashboardScreen";
import { CelebrationListener } from "../features/milestones/CelebrationListener";
import { ReminderListener } from "../features/reminders/ReminderListener";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import { StatsScreen } from "../features/stats/StatsScreen";
import type { TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabRoutes>();

/** The first screen of the stack. It never unmounts, so the app-wide listeners live here. */
export function TabNavigator(): ReactNode {
  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        <Tabs.Screen name="Today" component={DashboardScreen} />
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="Stats" component={StatsScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <CelebrationListener />
      <ReminderListener />
    </>
  );
}
