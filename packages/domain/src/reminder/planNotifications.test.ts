import { describe, expect, test } from "vitest";
import { buildContext, buildId, buildReminder, buildTask, TASK_ID } from "../../test/builders";
import { buildSkip, buildTaskCompletion, buildTaskContext } from "../../test/taskBuilders";
import { planNotifications } from "./planNotifications";

const DELETED_AT = "2027-01-13T00:00:00.000Z";

/** The planned instants as `YYYY-MM-DDTHH:mm` in UTC. By default it is noon on Thursday, January 14. */
function listInstants({ now = "2027-01-14T12:00Z", ...overrides } = {}) {
  return planNotifications({
    goals: [buildContext()],
    tasks: buildTaskContext([]),
    reminders: [buildReminder()],
    now: Date.parse(now),
    timeZone: "UTC",
    describeGoal: ({ name }) => ({ title: name, body: "" }),
    describeTask: ({ title }) => ({ title, body: "" }),
    ...overrides,
  }).map(({ triggerTime }) => new Date(triggerTime).toISOString().slice(0, 16));
}

const listGoalInstants = (options) => listInstants({ goals: [buildContext(options)] });

describe("the window", () => {
  test("one daily reminder covers 30 days", () => {
    expect(listInstants()).toHaveLength(30);
  });

  test("a time that has passed today starts tomorrow", () => {
    expect(listInstants({ now: "2027-01-14T18:00Z" })[0]).toBe("2027-01-15T18:00");
  });

  test("two reminders of one goal at the same time fire once", () => {
    expect(listInstants({ reminders: [buildReminder(), buildReminder()] })).toHaveLength(30);
  });
});

describe("ten daily reminders from 13:00 to 22:00", () => {
  const ids = Array.from({ length: 10 }, (_, index) => buildId(index));
  const instants = listInstants({
    goals: ids.map((id) => buildContext({ goal: { id } })),
    reminders: ids.map((ownerId, index) => buildReminder({ ownerId, time: `${22 - index}:00` })),
  });

  test("they give exactly 64 notifications", () => {
    expect(instants).toHaveLength(64);
  });

  test("the soonest are kept", () => {
    expect(instants.at(-1)).toBe("2027-01-20T16:00");
  });
});

describe("a goal's reminder", () => {
  const rule = { kind: "weeklyCount", timesPerWeek: 2 };

  test("it fires on days that are both due and among its weekdays", () => {
    const instants = listInstants({
      goals: [buildContext({ rule: { kind: "weekdays", weekdays: [1, 3] } })],
      reminders: [buildReminder({ weekdays: [1, 2] })],
    });
    expect(instants.slice(0, 2)).toEqual(["2027-01-18T18:00", "2027-01-25T18:00"]);
  });

  test("it is skipped today once the goal is met", () => {
    expect(listGoalInstants({ amounts: { 14: 10 } })[0]).toBe("2027-01-15T18:00");
  });

  test("it is skipped on a day that reaches a weekly goal's daily target", () => {
    expect(listGoalInstants({ rule, amounts: { 14: 5 } })[0]).toBe("2027-01-15T18:00");
  });

  test("it is skipped for the rest of a met week", () => {
    expect(listGoalInstants({ rule, amounts: { 11: 5, 12: 5 } })[0]).toBe("2027-01-18T18:00");
  });

  test("it stops after the end date", () => {
    expect(listGoalInstants({ goal: { endDate: "2027-01-14" } })).toEqual(["2027-01-14T18:00"]);
  });

  test.each([
    ["archived", { inactiveRanges: [{ startDate: "2027-01-14", endDate: null }] }],
    ["completed", { endDate: "2027-01-13" }],
    ["deleted", { deletedAt: DELETED_AT }],
  ])("it never fires for a goal that is %s", (_status, goal) => {
    expect(listGoalInstants({ goal })).toEqual([]);
  });

  test.each([{ enabled: false }, { deletedAt: DELETED_AT }])("it never fires with %j", (fields) => {
    expect(listInstants({ reminders: [buildReminder(fields)] })).toEqual([]);
  });
});

describe("a task's reminder", () => {
  const task = buildTask({ recurrence: "daily", recurrenceEndDate: "2027-01-15" });
  const reminders = [buildReminder({ ownerType: "task", ownerId: TASK_ID })];
  const listTaskInstants = (completions) =>
    listInstants({ tasks: buildTaskContext([task], completions), reminders });

  test("it fires on each open occurrence", () => {
    expect(listTaskInstants([])).toEqual(["2027-01-14T18:00", "2027-01-15T18:00"]);
  });

  test("it skips a done occurrence", () => {
    expect(listTaskInstants([buildTaskCompletion(task, 14)])).toEqual(["2027-01-15T18:00"]);
  });

  test("it skips a skipped occurrence", () => {
    expect(listTaskInstants([buildSkip(task, 14)])).toEqual(["2027-01-15T18:00"]);
  });
});

describe("local time", () => {
  const listNewYorkInstants = (now, time) =>
    listInstants({ now, timeZone: "America/New_York", reminders: [buildReminder({ time })] }).slice(
      0,
      2,
    );

  test("another time zone moves the instants", () => {
    expect(listInstants({ timeZone: "Asia/Tokyo" })[0]).toBe("2027-01-15T09:00");
  });

  test("02:30 fires at 03:30 when DST starts", () => {
    expect(listNewYorkInstants("2027-03-13T17:00Z", "02:30")).toEqual([
      "2027-03-14T07:30",
      "2027-03-15T06:30",
    ]);
  });

  test("01:30 fires once when DST ends", () => {
    expect(listNewYorkInstants("2027-11-06T17:00Z", "01:30")).toEqual([
      "2027-11-07T05:30",
      "2027-11-08T06:30",
    ]);
  });
});
