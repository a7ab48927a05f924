import { screen } from "@testing-library/react-native";
import { buildGoalRecords } from "../../../../test/goalRecords";
import {
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  resumeAppAt,
  typeText,
} from "../../../../test/renderApp";
import { readStoredRecords } from "../../../../test/storeHelpers";

let services = null;

async function saveAndRead() {
  await pressButton("Save");
  return readStoredRecords(services);
}

describe("a new goal", () => {
  beforeEach(async () => {
    services = await renderApp();
    await pressButton("Create goal");
    await typeText("Name", " Swim ");
  });

  async function selectScheduleKind(kind) {
    await pressButton("Schedule");
    await pressControl("radio", kind);
  }

  test("a name alone makes 1 session every day", async () => {
    expect(await saveAndRead()).toMatchObject({
      goals: [{ name: "Swim", target: 1, unit: "sessions", startDate: "2027-01-14" }],
      schedules: [{ kind: "daily" }],
    });
  });

  test("the name's limit counts code points", async () => {
    await typeText("Name", "🏊".repeat(60));
    expect((await saveAndRead()).goals).toHaveLength(1);
  });

  test("every invalid field shows its error at once", async () => {
    await typeText("Name", "x".repeat(61));
    await typeText("Target", "1.005");
    await pressButton("Ends");
    await pickValue("2027-01-13");
    await pressButton("Save");
    expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
      "Use 60 characters or fewer",
      "Choose an end date on or after the start",
      "Use at most 2 decimal places",
    ]);
  });

  test("a date before 2000 is refused", async () => {
    await pressButton("Starts");
    await pickValue("1999-12-31");
    expect(screen.getByRole("alert")).toHaveTextContent("Choose a date from 2000 to 2100");
  });

  test("it can have its own category", async () => {
    await pressButton("Other…");
    await typeText("Category", "Outdoors");
    expect((await saveAndRead()).goals).toMatchObject([
      { category: "other", customCategory: "Outdoors" },
    ]);
  });

  test("it can have its own unit", async () => {
    await pressButton("Other unit…");
    await typeText("Unit", "laps ");
    expect((await saveAndRead()).goals).toMatchObject([{ unit: "laps" }]);
  });

  test("the sheet sets its icon and colour", async () => {
    await pressButton("Icon and colour");
    await pressControl("radio", "sky");
    await pressControl("radio", "Swimming");
    await pressButton("Done");
    expect((await saveAndRead()).goals).toMatchObject([{ icon: "waves-ladder", color: "#0284c7" }]);
  });

  test("the default target follows the number of days a week", async () => {
    await selectScheduleKind("Weekly");
    await pressControl("checkbox", "4 days a week");
    await pressButton("Done");
    expect(screen.getByText("At least 1 session on each of 4 days")).toBeOnTheScreen();
  });

  test("a typed target stays under a weekly schedule", async () => {
    await typeText("Target", "1");
    await selectScheduleKind("Weekly");
    await pressButton("Done");
    expect(screen.getByLabelText("Target")).toHaveDisplayValue("1");
  });

  test("saved after midnight, it starts on the new day", async () => {
    await resumeAppAt(services, "2027-01-15T00:01:00Z");
    expect((await saveAndRead()).goals).toMatchObject([{ startDate: "2027-01-15" }]);
  });

  test("a monthly schedule stores its days", async () => {
    await selectScheduleKind("Monthly");
    await pressControl("checkbox", "15th");
    await pressButton("Done");
    expect((await saveAndRead()).schedules).toMatchObject([
      { kind: "monthly", monthDays: [-1, 15], timesPerWeek: null },
    ]);
  });

  test("a yearly schedule moves the 31st to the end of a shorter month", async () => {
    await selectScheduleKind("Yearly");
    await pressButton("Apr");
    await pressButton("Done");
    expect((await saveAndRead()).schedules).toMatchObject([{ yearMonth: 4, yearDay: 30 }]);
  });

  test("a custom schedule previews its next due dates", async () => {
    await selectScheduleKind("Custom");
    await typeText("Repeat every", "3");
    await pressControl("radio", "Weeks");
    expect(screen.getByLabelText("Thursday, February 4")).toBeOnTheScreen();
  });

  test("a weekday schedule needs a day", async () => {
    await selectScheduleKind("Specific weekdays");
    await pressControl("checkbox", "Thursday");
    expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
  });

  test("a retry after a failed save stores one goal", async () => {
    services.storage.failingWrites = /./;
    await pressButton("Save");
    services.storage.failingWrites = null;
    expect((await saveAndRead()).goals).toMatchObject([{ name: "Swim" }]);
  });

  test("Keep editing leaves the typed text", async () => {
    await pressButton("Close");
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Swim");
  });

  test("Discard closes the editor", async () => {
    await pressButton("Close");
    await pressButton("Discard");
    expect(screen.getByText("No goals yet")).toBeOnTheScreen();
  });
});

describe("a goal with a 5-day streak", () => {
  beforeEach(async () => {
    services = await renderApp(
      buildGoalRecords({ amounts: { 9: 10, 10: 10, 11: 10, 12: 10, 13: 10 } }),
    );
    await pressButton("Read");
    await pressButton("Edit");
  });

  test("a new target names its effective day", async () => {
    await typeText("Target", "20");
    expect(screen.getByText(/^Your change applies from today/)).toBeOnTheScreen();
  });

  test("a higher target keeps the streak", async () => {
    await typeText("Target", "20");
    await pressButton("Save");
    expect(screen.getByLabelText("Current streak: 5")).toBeOnTheScreen();
  });

  test("Apply to past days too rescores the history", async () => {
    await typeText("Target", "20");
    await pressControl("switch", "Apply to past days too");
    await pressButton("Save");
    await pressButton("Change anyway");
    expect(screen.getByLabelText("Best streak: 0")).toBeOnTheScreen();
  });

  test("a start date that lowers the streak asks first", async () => {
    await pressButton("Starts");
    await pickValue("2027-01-12");
    await pressButton("Save");
    expect(screen.getByText("Your streak for “Read” would drop from 5 to 2.")).toBeOnTheScreen();
  });

  test("a confirmed Delete returns to the dashboard without the goal", async () => {
    await pressButton("Delete");
    await pressButton("Delete goal");
    expect(screen.getByText("No goals yet")).toBeOnTheScreen();
  });
});
