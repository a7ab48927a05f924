import { screen } from "@testing-library/react-native";
import { buildGoalRecords } from "../../../test/goalRecords";
import { openTab, pressButton, pressControl, renderApp } from "../../../test/renderApp";

async function openStats(
  records = buildGoalRecords({ amounts: { 4: 10, 11: 10, 12: 15, 13: 10 } }),
) {
  await renderApp(records);
  await openTab("Stats");
}

test("without goals it offers to create one", async () => {
  await openStats({});
  expect(screen.getByRole("button", { name: "Create goal" })).toBeOnTheScreen();
});

test("the week is compared with the one before", async () => {
  await openStats();
  expect(screen.getByText("Up from 14% the week before")).toBeOnTheScreen();
});

test("the week selector changes the totals", async () => {
  await openStats();
  await pressButton("Previous week");
  expect(screen.getByLabelText("pages: 10")).toBeOnTheScreen();
});

test.each([
  ["7 days", "50%"],
  ["90 days", "40%"],
])("over %s the goal's rate is %s", async (window, expected) => {
  await openStats();
  await pressControl("radio", window);
  expect(screen.getByLabelText(`Read: ${expected}`)).toBeOnTheScreen();
});

test("a first day has no rate instead of 0%", async () => {
  await openStats(buildGoalRecords({ goal: { startDate: "2027-01-14" } }));
  expect(screen.getByLabelText("Read: no result yet")).toHaveTextContent(/–/);
});

test("a longest streak, named by its dates, opens its goal", async () => {
  await openStats();
  await pressButton("Jan 11 – yesterday");
  expect(screen.getByLabelText("Best streak: 3")).toBeOnTheScreen();
});

test("a milestone can be opened again", async () => {
  await openStats();
  await pressButton("First log");
  expect(screen.getByRole("heading")).toHaveTextContent("First log");
});
