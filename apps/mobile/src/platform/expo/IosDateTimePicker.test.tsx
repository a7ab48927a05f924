import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { clock } from "./clock";
import { IosDateTimePicker } from "./IosDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

const onSelect = jest.fn();
const onCancel = jest.fn();

function renderPicker(mode, initialValue) {
  render(
    <IosDateTimePicker
      mode={mode}
      title="Due"
      initialValue={initialValue}
      clearLabel="None"
      onSelect={onSelect}
      onCancel={onCancel}
    />,
  );
}

function getNativeProps() {
  return NativeDateTimePicker.mock.lastCall[0];
}

function pickInstant(instant) {
  act(() => getNativeProps().onValueChange({}, new Date(instant)));
}

function pressButton(name) {
  return userEvent.press(screen.getByRole("button", { name }));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(clock, "getTimeZone").mockReturnValue("Pacific/Auckland");
});

test("shows a calendar on the initial date in the clock's time zone", () => {
  renderPicker("date", "2027-01-14");

  expect(getNativeProps()).toMatchObject({
    display: "inline",
    value: new Date("2027-01-14T12:00:00+13:00"),
    timeZoneName: "Pacific/Auckland",
  });
});

test("Done selects the day that the user picked", async () => {
  renderPicker("date", "2027-01-14");

  pickInstant("2027-02-01T12:00:00+13:00");
  await pressButton("Done");

  expect(onSelect.mock.calls).toEqual([["2027-02-01"]]);
});

test("Done selects the time that the user picked", async () => {
  renderPicker("time", "18:00");

  pickInstant(getNativeProps().value.getTime() + 45 * 60_000);
  await pressButton("Done");

  expect(onSelect.mock.calls).toEqual([["18:45"]]);
});

test("the clear button selects null", async () => {
  renderPicker("date", "2027-01-14");

  await pressButton("None");

  expect(onSelect).toHaveBeenCalledWith(null);
});

test("Cancel discards the picked day", async () => {
  renderPicker("date", "2027-01-14");

  pickInstant("2027-02-01T12:00:00+13:00");
  await pressButton("Cancel");

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});
