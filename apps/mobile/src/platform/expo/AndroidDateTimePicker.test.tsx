import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { clock } from "./clock";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("./getLocale", () => ({
  getLocale: () => ({ languageTag: "en-NZ", uses24HourClock: true }),
}));

function renderPicker(overrides = {}) {
  const props = {
    mode: "date",
    title: "Due date",
    initialValue: "2027-01-14",
    onSelect: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<AndroidDateTimePicker {...props} />);
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  return { props, dialog };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(clock, "getTimeZone").mockReturnValue("Pacific/Auckland");
});

test("opens on the initial date in the clock's time zone", () => {
  const { dialog } = renderPicker();

  expect(dialog).toMatchObject({
    mode: "date",
    value: new Date("2027-01-14T12:00:00+13:00"),
    timeZoneName: "Pacific/Auckland",
  });
});

test("follows the device's 24-hour setting", () => {
  const { dialog } = renderPicker({ mode: "time", initialValue: "18:00" });

  expect(dialog.is24Hour).toBe(true);
});

test("selects the day that the user picked", () => {
  const { props, dialog } = renderPicker();

  dialog.onValueChange({}, new Date("2027-02-01T12:00:00+13:00"));

  expect(props.onSelect).toHaveBeenCalledWith("2027-02-01");
});

test("offers clearLabel as a neutral button that selects null", () => {
  const { props, dialog } = renderPicker({ clearLabel: "No date" });

  dialog.onNeutralButtonPress();

  expect(dialog.neutralButton).toEqual({ label: "No date" });
  expect(props.onSelect).toHaveBeenCalledWith(null);
});

test.each(["onDismiss", "onError"])("cancels on %s", (callbackName) => {
  const { props, dialog } = renderPicker();

  dialog[callbackName]();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test("does not reopen the dialog when a callback prop changes", () => {
  const { props } = renderPicker();

  screen.rerender(<AndroidDateTimePicker {...props} onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("closes the dialog on unmount without reporting a cancellation", () => {
  const { props, dialog } = renderPicker();
  DateTimePickerAndroid.dismiss.mockImplementationOnce(dialog.onDismiss);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  expect(props.onCancel).not.toHaveBeenCalled();
});
