import { buildTaskOn, buildWeeklyTask } from "@inchstone/domain/test/taskBuilders";
import { fireEvent, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";
import type { FakeServices } from "../../../test/fakes/createFakeServices";
import {
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  typeText,
} from "../../../test/renderApp";
import { readStoredRecords } from "../../../test/storeHelpers";
import { buildTaskRecords } from "../../../test/taskStore";
import { saveRecords } from "../../store/data/saveRecords";
import { updateSettings } from "../../store/settings";
import { deleteTask } from "../../store/tasks/taskThunks";

let services: FakeServices;

const readTasks = async () => (await readStoredRecords(services)).tasks;

/** Changes the store from outside the editor, as a sync does. */
const dispatchExternally = (change) =>
  runAndSettle(() => screen.UNSAFE_getByType(Provider).props.store.dispatch(change));

describe("a new task", () => {
  beforeEach(async () => {
    services = await renderApp(buildTaskRecords());
    await pressButton("Add task");
    await typeText("Title", "Buy milk");
  });

  test("is saved for today by the return key", async () => {
    await runAndSettle(() => fireEvent(screen.getByLabelText("Title"), "submitEditing"));
    expect(await readTasks()).toMatchObject([{ title: "Buy milk", dueDate: "2027-01-14" }]);
  });

  test("shows an error until its field is corrected", async () => {
    await pressControl("radio", "Weekly");
    await pressControl("checkbox", "Thursday");
    await pressButton("Save");
    expect(screen.getByText("Choose at least one day")).toBeOnTheScreen();
    await pressControl("checkbox", "Friday");
    expect(screen.queryByText("Choose at least one day")).toBeNull();
  });

  test("shows an error after a failed save", async () => {
    services.storage.failingWrites = /./;
    await pressButton("Save");
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  test("is stored once by a retry", async () => {
    services.storage.failingWrites = /./;
    await pressButton("Save");
    services.storage.failingWrites = null;
    await pressButton("Save");
    expect(await readTasks()).toMatchObject([{ title: "Buy milk" }]);
  });

  test("asks before it is discarded", async () => {
    await pressButton("Close");
    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  test("gets a reminder at its due time", async () => {
    await pressButton(/^Time/);
    await pickValue("14:30");
    await pressControl("switch", "Reminder");
    await pressButton("Save");
    expect((await readStoredRecords(services)).reminders).toMatchObject([
      { time: "14:30", enabled: true },
    ]);
  });

  test("gets a reminder at a chosen time", async () => {
    await pressControl("switch", "Reminder");
    await pressButton(/9:00/);
    await pickValue("18:45");
    await pressButton("Save");
    expect((await readStoredRecords(services)).reminders).toMatchObject([{ time: "18:45" }]);
  });

  test("gets no reminder after the switch is turned off again", async () => {
    await pressControl("switch", "Reminder");
    await pressControl("switch", "Reminder");
    await pressButton("Save");
    expect(await readStoredRecords(services)).toMatchObject({
      tasks: [{ title: "Buy milk" }],
      reminders: [],
    });
  });

  test("gets a disabled reminder and the banner when permission is denied", async () => {
    services.notifier.permissionAnswer = "denied";
    await pressControl("switch", "Reminder");
    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
    await pressButton("Save");
    expect((await readStoredRecords(services)).reminders).toMatchObject([
      { time: "09:00", enabled: false },
    ]);
  });
});

describe("an existing series", () => {
  const task = buildWeeklyTask();

  beforeEach(async () => {
    services = await renderApp(buildTaskRecords([task]));
    await pressButton(/^Water the plants/);
  });

  test("Move keeps unsaved edits", async () => {
    await typeText("Title", "Water the ferns");
    await pressButton("Move Jan 14 to another day");
    await pressButton("Tomorrow");
    expect(await readTasks()).toMatchObject([
      { title: "Water the ferns", dueDate: "2027-01-07" },
      { title: "Water the ferns", dueDate: "2027-01-15" },
    ]);
  });

  test("a new rule names the day on which it starts", async () => {
    await pressControl("radio", "Monthly");
    expect(screen.getByText(/The change starts on Feb 7/)).toBeOnTheScreen();
  });

  test("Move is hidden while the rule is edited", async () => {
    await pressControl("checkbox", "Friday");
    expect(screen.queryByText(/^Move/)).toBeNull();
    await pressControl("checkbox", "Friday");
    expect(screen.getByText(/^Move/)).toBeOnTheScreen();
  });

  test("Delete closes an edited form without asking to discard", async () => {
    await typeText("Title", "Water the ferns");
    await pressButton("Delete");
    await pressButton("Delete all occurrences");
    expect(screen.getByText("No tasks for today")).toBeOnTheScreen();
  });

  test("Save restores it after a deletion on another device", async () => {
    await dispatchExternally(deleteTask(task.id));
    expect(screen.getByText(/deleted on another device/)).toBeOnTheScreen();
    await pressButton("Save");
    expect(await readTasks()).toMatchObject([{ id: task.id, deletedAt: null }]);
  });

  test("Save without edits keeps an edit from another device", async () => {
    await dispatchExternally(saveRecords(() => ({ tasks: [{ ...task, title: "Renamed" }] })));
    await pressButton("Save");
    expect(await readTasks()).toMatchObject([{ title: "Renamed" }]);
  });

  test("edits can be saved after another device switches tasks mode off", async () => {
    await typeText("Title", "Water the ferns");
    await dispatchExternally(updateSettings({ tasksEnabled: false }));
    expect(screen.getByText(/^Tasks are off/)).toBeOnTheScreen();
    await pressButton("Save");
    expect(await readTasks()).toMatchObject([{ title: "Water the ferns" }]);
  });
});

describe("a tapped notification", () => {
  async function tapNotification(task) {
    services = await renderApp(buildTaskRecords([task]));
    await runAndSettle(() => services.notifier.emitTap({ ownerType: "task", ownerId: task.id }));
  }

  test("opens today's occurrence, which can be marked as done", async () => {
    await tapNotification(buildWeeklyTask());
    await pressControl("checkbox", /^Mark as done/);
    expect((await readStoredRecords(services)).completions).toMatchObject([
      { occurrenceDate: "2027-01-14" },
    ]);
  });

  test("says so when its task was deleted", async () => {
    await tapNotification(buildTaskOn(14, { deletedAt: "2027-01-14T10:00:00.000Z" }));
    expect(screen.getByText("This task was deleted")).toBeOnTheScreen();
  });
});
