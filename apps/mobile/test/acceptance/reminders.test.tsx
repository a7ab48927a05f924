import { buildReminder } from "@inchstone/domain/test/builders";
import { screen } from "@testing-library/react-native";
import { buildGoalRecords } from "../goalRecords";
import { createServices, pressButton, renderApp, restartApp } from "../renderApp";
import { readStoredRecords } from "../storeHelpers";

describe("7. opening the app the day after a goal's end date", () => {
  async function openAfterEndDate() {
    const services = createServices();
    services.notifier.permission = "granted";
    await renderApp(
      { ...buildGoalRecords({ goal: { endDate: "2027-01-14" } }), reminders: [buildReminder()] },
      services,
    );
    expect(services.notifier.pending).toHaveLength(1);
    services.clock.setTime("2027-01-15T08:00:00Z");
    await restartApp(services);
    return services;
  }

  test("shows the goal as completed", async () => {
    await openAfterEndDate();
    await pressButton("Tap to continue");
    await pressButton("All goals");
    expect(screen.getByText(/^Completed Jan 14/)).toBeOnTheScreen();
  });

  test("grants the goalCompleted milestone", async () => {
    const { milestones } = await readStoredRecords(await openAfterEndDate());
    expect(milestones).toMatchObject([{ type: "goalCompleted" }]);
  });

  test("leaves no reminder pending", async () => {
    expect((await openAfterEndDate()).notifier.pending).toEqual([]);
  });
});

describe("10. adding a reminder with notifications denied", () => {
  async function addDeniedReminder() {
    const services = await renderApp();
    services.notifier.permissionAnswer = "denied";
    await pressButton("Read");
    await pressButton("Add reminder");
    await pressButton("Done");
    return services;
  }

  test("saves it as disabled", async () => {
    const services = await addDeniedReminder();
    await pressButton("Save");
    expect((await readStoredRecords(services)).reminders).toMatchObject([{ enabled: false }]);
  });

  test("shows a banner that opens the system settings", async () => {
    const { notifier } = await addDeniedReminder();
    await pressButton("Open settings");
    expect(notifier.openSettingsCount).toBe(1);
  });
});
