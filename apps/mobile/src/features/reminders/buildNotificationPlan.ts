import {
  addDays,
  fromHundredths,
  type Goal,
  type GoalPeriod,
  isCumulativeRule,
  NOTIFICATION_WINDOW_DAYS,
  type NotificationText,
  type PlannedNotification,
  planNotifications,
  type Task,
  type TaskCompletion,
} from "@inchstone/domain";
import type { Formatter } from "../../format/createFormatter";
import { formatCount } from "../../format/units";
import { toMonthKey } from "../../store/data/partitions";
import { selectGoalSummaries } from "../../store/goals/goalSelectors";
import {
  selectActiveReminders,
  selectRemindableTasks,
} from "../../store/reminders/reminderSelectors";
import type { RootState } from "../../store/storeTypes";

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

function listWindowCompletions({ data, clock }: RootState): TaskCompletion[] {
  const firstMonth = toMonthKey(clock.today);
  const lastMonth = toMonthKey(addDays(clock.today, NOTIFICATION_WINDOW_DAYS));
  return Object.keys(data.completions)
    .filter((key) => toMonthKey(key) >= firstMonth && toMonthKey(key) <= lastMonth)
    .flatMap((key) => data.completions[key] ?? []);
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
    tasks: selectRemindableTasks(state),
    completions: listWindowCompletions(state),
    reminders: selectActiveReminders(state),
    now,
    timeZone: state.clock.timeZone,
    describeGoal: (goal, period) => describeGoal(formatter, goal, period),
    describeTask: (task) => describeTask(formatter, task),
  });
}
