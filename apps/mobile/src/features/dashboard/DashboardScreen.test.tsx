import { buildGoal, buildId } from "@inchstone/domain/test/builders";
import { fireEvent, screen } from "@testing-library/react-native";
import { buildGoalRecords } from "../../../test/goalRecords";
import { pressButton, renderApp, resumeAppAt, runAndSettle } from "../../../test/renderApp";
import { readStoredRecords } from "../../../test/storeHelpers";
import * as statusText from "../goals/statusText";

const QUICK_ADD = "Add 5 pages to Read";

/** The first log is already earned, so no celebration covers the dashboard. */
const renderDashboard = (options) => renderApp(buildGoalRecords({ amounts: { 4: 1 }, ...options }));

const readLatestEntry = async (services) => (await readStoredRecords(services)).entries.at(-1);

test("a first goal takes two taps from an idea", async () => {
  await renderApp();
  await pressButton("Read");
  await pressButton("Save");
  expect(screen.getByText("0/10 pages")).toBeOnTheScreen();
});

test("two quick taps add two steps", async () => {
  await renderDashboard();
  const button = screen.getByLabelText(QUICK_ADD);
  await runAndSettle(() => [fireEvent.press(button), fireEvent.press(button)]);
  expect(screen.getByText("10/10")).toBeOnTheScreen();
});

test("Undo removes the step", async () => {
  await renderDashboard();
  await pressButton(QUICK_ADD);
  await pressButton("Undo");
  expect(screen.getByText("0/10")).toBeOnTheScreen();
});

describe("three taps, of which the second meets the target,", () => {
  async function countHaptics() {
    const { haptics } = await renderDashboard();
    for (let tapCount = 0; tapCount < 3; tapCount++) await pressButton(QUICK_ADD);
    return haptics;
  }

  test("give three light haptics", async () => {
    expect((await countHaptics()).impactCount).toBe(3);
  });

  test("give one success haptic", async () => {
    expect((await countHaptics()).successCount).toBe(1);
  });
});

test("a failed Undo can be tried again", async () => {
  const { storage } = await renderDashboard();
  await pressButton(QUICK_ADD);
  storage.failingWrites = /./;
  await pressButton("Undo");
  storage.failingWrites = null;
  await pressButton("Undo");
  expect(screen.getByText("0/10")).toBeOnTheScreen();
});

test("a goal archived before a flight west stays off the dashboard", async () => {
  await renderDashboard({ goal: { inactiveRanges: [{ startDate: "2027-01-15", endDate: null }] } });
  expect(screen.getByText("Nothing due today")).toBeOnTheScreen();
});

test("a tap that cannot be saved shows the error and no progress", async () => {
  const { storage } = await renderDashboard();
  storage.failingWrites = /./;
  await pressButton(QUICK_ADD);
  expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save, try again");
  expect(screen.getByText("0/10")).toBeOnTheScreen();
});

test("a tap renders no other goal's card", async () => {
  const records = buildGoalRecords({ amounts: { 4: 1 } });
  await renderApp({
    ...records,
    goals: [...records.goals, buildGoal({ id: buildId(9), name: "Run" })],
  });
  // Each card calls it once per render.
  const renderSpy = jest.spyOn(statusText, "listStatusNotes");
  await pressButton(QUICK_ADD);
  expect(renderSpy.mock.calls.map(([, summary]) => summary.goal.name)).toEqual(["Read"]);
});

test("the day changes at midnight on an open screen", async () => {
  const services = await renderDashboard();
  await resumeAppAt(services, "2027-01-14T23:59:58Z");
  await runAndSettle(() => services.clock.advanceTime(2000), 2000);
  expect(screen.getByText("Friday, January 15")).toBeOnTheScreen();
});

test("the day changes with the time zone", async () => {
  const { clock, appLifecycle } = await renderDashboard();
  clock.setTimeZone("Pacific/Auckland");
  await runAndSettle(appLifecycle.emitForeground);
  expect(screen.getByText("Friday, January 15")).toBeOnTheScreen();
});

test("a tap at 00:01 on a screen rendered the day before has the new date", async () => {
  const services = await renderDashboard();
  services.clock.setTime("2027-01-15T00:01:00Z");
  await pressButton(QUICK_ADD);
  expect((await readLatestEntry(services)).date).toBe("2027-01-15");
});

test("a tap at 20:25 in New York has the local date", async () => {
  const services = await renderDashboard();
  services.clock.setTimeZone("America/New_York");
  await resumeAppAt(services, "2027-01-10T01:25:00Z");
  await pressButton(QUICK_ADD);
  expect((await readLatestEntry(services)).date).toBe("2027-01-09");
});

test("a weekly goal with a full bar shows how many days count", async () => {
  await renderDashboard({
    goal: { target: 6 },
    rule: { kind: "weeklyCount", timesPerWeek: 2 },
    amounts: { 12: 6 },
  });
  expect(screen.getByText("6/6 pages · 1 of 2 days")).toBeOnTheScreen();
});

test("a monthly goal is under Coming up before its due day", async () => {
  await renderDashboard({ rule: { kind: "monthly", monthDays: [-1] } });
  expect(screen.getByText("1/10 pages · due Jan 31")).toBeOnTheScreen();
});

test("a goal with an end date shows its day", async () => {
  await renderDashboard({ goal: { endDate: "2027-02-02" } });
  expect(screen.getByText("Day 11 of 30")).toBeOnTheScreen();
});

test("a goal that has not started is found through See all goals", async () => {
  await renderDashboard({ goal: { startDate: "2027-01-15" } });
  await pressButton("See all goals");
  expect(screen.getByText("Every day · Starts tomorrow")).toBeOnTheScreen();
});
