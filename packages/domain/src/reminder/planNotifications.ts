import {
  type DayIndex,
  type DayRange,
  getWeekday,
  MILLISECONDS_PER_DAY,
  toDayIndex,
  toLocalDate,
} from "../date/dayIndex";
import { getDateInZone, toInstant } from "../date/timeZone";
import type { GoalContext } from "../goal/goalContext";
import { deriveGoalStatus } from "../goal/goalStatus";
import type { GoalPeriod } from "../goal/periods";
import type { Goal, Reminder, ReminderOwner, Task } from "../records";
import { listGoalDays } from "../stats/goalDays";
import { findOccurrence, type TaskContext } from "../task/occurrences";
import { listTaskDueDays } from "../task/recurrence";

const NOTIFICATION_WINDOW_DAYS = 30;

/** iOS discards pending notifications beyond this number. */
const MAX_PENDING_COUNT = 64;

export type NotificationText = { title: string; body: string };

export type PlannedNotification = ReminderOwner &
  NotificationText & {
    /** Unique per owner and instant. */
    id: string;
    /** Milliseconds since the epoch. */
    triggerTime: number;
  };

type PlanInput = {
  goals: GoalContext[];
  tasks: TaskContext;
  reminders: Reminder[];
  /** Milliseconds since the epoch. */
  now: number;
  timeZone: string;
  describeGoal(goal: Goal, period: GoalPeriod): NotificationText;
  describeTask(task: Task): NotificationText;
};

/** The days on which a goal or task is due and not yet done, each with its text on demand. */
type OpenDays = Map<DayIndex, () => NotificationText>;

function listOpenGoalDays(input: PlanInput, context: GoalContext, range: DayRange): OpenDays {
  const { goal, today } = context;
  const openDays: OpenDays = new Map();
  if (goal.deletedAt || deriveGoalStatus(goal, today) !== "active") return openDays;
  for (const { day, isDue, period, status } of listGoalDays(context, range)) {
    if (isDue && period && period.status !== "met" && status !== "met")
      openDays.set(day, () => input.describeGoal(goal, period));
  }
  return openDays;
}

function listOpenTaskDays(input: PlanInput, task: Task, range: DayRange): OpenDays {
  const openDays = listTaskDueDays(task, range).filter(
    (day) => findOccurrence(input.tasks, task, toLocalDate(day))?.completedAt === null,
  );
  return new Map(openDays.map((day) => [day, () => input.describeTask(task)]));
}

function listOpenDays(input: PlanInput, ownerId: string, range: DayRange): OpenDays | undefined {
  const context = input.goals.find(({ goal }) => goal.id === ownerId);
  if (context) return listOpenGoalDays(input, context, range);
  const task = input.tasks.tasksById.get(ownerId);
  return task && listOpenTaskDays(input, task, range);
}

/** The soonest notifications after `input.now`, in order. */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  const { now, timeZone } = input;
  const windowEnd = now + NOTIFICATION_WINDOW_DAYS * MILLISECONDS_PER_DAY;
  const startDay = toDayIndex(getDateInZone(now, timeZone));
  const range = { startDay, endDay: startDay + NOTIFICATION_WINDOW_DAYS };
  const reminders = input.reminders
    .filter((reminder) => reminder.enabled && !reminder.deletedAt)
    .map((reminder) => ({ ...reminder, openDays: listOpenDays(input, reminder.ownerId, range) }));

  const notifications = new Map<string, PlannedNotification>();
  for (let day = startDay; day <= range.endDay && notifications.size < MAX_PENDING_COUNT; day++) {
    for (const { ownerType, ownerId, time, weekdays, openDays } of reminders) {
      const getText = openDays?.get(day);
      if (!getText || (weekdays.length > 0 && !weekdays.includes(getWeekday(day)))) continue;
      const triggerTime = toInstant(toLocalDate(day), time, timeZone);
      if (triggerTime <= now || triggerTime > windowEnd) continue;
      const id = `${ownerId}@${triggerTime}`;
      notifications.set(id, { id, ownerType, ownerId, triggerTime, ...getText() });
    }
  }
  return [...notifications.values()]
    .sort((first, second) => first.triggerTime - second.triggerTime)
    .slice(0, MAX_PENDING_COUNT);
}
