import { fireEvent, screen } from "@testing-library/react-native";
import { buildGoalRecords } from "../../../test/goalRecords";
import {
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  runAccessibilityAction,
  runAndSettle,
  typeText,
} from "../../../test/renderApp";
import { readStoredRecords } from "../../../test/storeHelpers";

const readEntries = async (services) => (await readStoredRecords(services)).entries;

describe("a new entry", () => {
  async function openLogSheet(options) {
    const services = await renderApp(buildGoalRecords(options));
    await runAccessibilityAction("Add 5 pages to Read", "longpress");
    return services;
  }

  test("it is stored with its amount, date and trimmed note", async () => {
    const services = await openLogSheet();
    await typeText("Amount", " 1,5 ");
    await pressControl("radio", "Yesterday");
    await typeText("Note", " On the train ");
    await pressButton("Save");
    expect(await readEntries(services)).toMatchObject([
      { amount: 1.5, date: "2027-01-13", note: "On the train" },
    ]);
  });

  test("it is confirmed by a toast", async () => {
    await openLogSheet({ amounts: { 4: 1 } });
    await pressButton("Save");
    expect(screen.getByRole("alert")).toHaveTextContent("Added 5 pages to Read");
  });

  test("a preset shows what it would add up to", async () => {
    await openLogSheet({ amounts: { 14: 3 } });
    await pressButton("10");
    expect(screen.getByText("Makes 13/10 and meets today's target")).toBeOnTheScreen();
  });

  test("a day outside every period is explained before saving", async () => {
    await openLogSheet({ rule: { kind: "weekdays", weekdays: [4] } });
    await pressControl("radio", "Yesterday");
    expect(screen.getByText(/^Not a due day/)).toBeOnTheScreen();
  });

  test("a date before the start is refused", async () => {
    await openLogSheet();
    await pressControl("radio", "Pick a date");
    await pickValue("2027-01-03");
    await pressButton("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/starts on Jan 4/);
  });

  test("a failed save keeps the sheet and its text", async () => {
    const { storage } = await openLogSheet();
    await typeText("Note", "On the train");
    storage.failingWrites = /./;
    await pressButton("Save");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("On the train");
  });

  test("a double tap on Save stores one entry", async () => {
    const services = await openLogSheet();
    const button = screen.getByLabelText("Save");
    await runAndSettle(() => [fireEvent.press(button), fireEvent.press(button)]);
    expect(await readEntries(services)).toHaveLength(1);
  });

  test("Today means the new day after midnight", async () => {
    const services = await openLogSheet();
    services.clock.setTime("2027-01-15T00:01:00Z");
    await pressButton("Save");
    expect(await readEntries(services)).toMatchObject([{ date: "2027-01-15" }]);
  });

  test("closing with a typed note asks first", async () => {
    await openLogSheet();
    await typeText("Note", "On the train");
    await pressButton("Close");
    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });
});

describe("a stored entry", () => {
  async function openEntry(day) {
    const services = await renderApp(buildGoalRecords({ amounts: { [day]: 7 } }));
    await pressButton("Read");
    await pressButton("7 pages");
    return services;
  }

  test("its old amount is not counted twice in the preview", async () => {
    await openEntry(14);
    await typeText("Amount", "8");
    expect(screen.getByText("Makes 8/10")).toBeOnTheScreen();
  });

  test("it can be edited while its date is before the start", async () => {
    const services = await openEntry(2);
    await typeText("Amount", "8");
    await pressButton("Save");
    expect(await readEntries(services)).toMatchObject([{ amount: 8, date: "2027-01-02" }]);
  });

  test("Undo restores it after Delete", async () => {
    await openEntry(14);
    await pressButton("Delete entry");
    await pressButton("Undo");
    expect(screen.getByText("7 pages")).toBeOnTheScreen();
  });
});
