import { screen } from "@testing-library/react-native";
import { buildGoalRecords } from "../../../../test/goalRecords";
import { pressButton, renderApp, resumeAppAt } from "../../../../test/renderApp";

async function openGoalDetail(goal) {
  const services = await renderApp(buildGoalRecords({ goal, amounts: { 8: 4, 12: 10, 13: 25 } }));
  await pressButton("All goals");
  await pressButton("Read");
  return services;
}

test("the chart pages to the previous week", async () => {
  await openGoalDetail();
  await pressButton("Previous week");
  expect(screen.getByLabelText("Friday: 4")).toBeOnTheScreen();
});

test("a past day in the heat calendar logs on that date", async () => {
  await openGoalDetail();
  await pressButton("Monday, January 11 · Missed");
  await pressButton("Save");
  expect(screen.getByLabelText("Monday, January 11 · 5 pages · Partly")).toBeOnTheScreen();
});

test("an archived goal leaves the dashboard", async () => {
  await openGoalDetail();
  await pressButton("Archive");
  await pressButton("Back");
  await pressButton("Back");
  expect(screen.getByText("Nothing due today")).toBeOnTheScreen();
});

test("a goal restored after a month keeps its streak", async () => {
  const services = await openGoalDetail();
  await pressButton("Archive");
  await resumeAppAt(services, "2027-02-14T12:00:00Z");
  await pressButton("Restore");
  expect(screen.getByLabelText("Current streak: 2")).toBeOnTheScreen();
});

test("extending a completed goal makes it active", async () => {
  await openGoalDetail({ endDate: "2027-01-13" });
  await pressButton("Extend goal");
  await pressButton("Save");
  expect(screen.getByText("Day 11 of 20")).toBeOnTheScreen();
});
