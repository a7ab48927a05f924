import {
  fromHundredths,
  type Goal,
  type GoalPeriod,
  isCumulativeRule,
  type NotificationText,
  type PlannedNotification,
  planNotifications,
  type Task,
} from "@inchstone/domain";
import type { Formatter } from "../../format/createFormatter";
import { formatCount } from "../../format/units";
import { selectGoalSummaries } from "../../store/goals/goalSelectors";
import { selectActiveReminders } from "../../store/reminders/reminderSelectors";
import type { RootState } from "../../store/storeTypes";
import { selectTaskContext } from "../../store/tasks/taskContext";

/** Names the target and not the remainder, so that logging a step does not reschedule everything. */
function describeGoal(
  { formatQuantity }: Formatter,
  goal: Goal,
  { segment }: GoalPeriod,
): NotificationText {
  const { rule, dailyTarget } = segment;
  const deadline = isCumulativeRule(rule) ? "by today" : "today";
  return {
    title: `${goal.name}: ${formatQuantity(fromHundredths(dailyTarget), goal.unit)} ${deadline}`,
    body: rule.timesPerWeek
      ? `It counts toward your ${formatCount(rule.timesPerWeek, "day")} this week.`
      : "Tap to log your progress.",
  };
}

function describeTask({ formatTime }: Formatter, { title, dueTime }: Task): NotificationText {
  return { title, body: dueTime ? `Due today at ${formatTime(dueTime)}` : "Due today" };
}

/** What should be pending on this phone at `now`. */
export function buildNotificationPlan(
  state: RootState,
  now: number,
  formatter: Formatter,
): PlannedNotification[] {
  if (state.notificationPermission !== "granted") return [];
  return planNotifications({
    goals: selectGoalSummaries(state),
    tasks: selectTaskContext(state),
    reminders: selectActiveReminders(state),
    now,
    timeZone: state.clock.timeZone,
    describeGoal: (goal, period) => describeGoal(formatter, goal, period),
    describeTask: (task) => describeTask(formatter, task),
  });
}
