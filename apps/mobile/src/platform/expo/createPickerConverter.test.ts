import { createPickerConverter } from "./createPickerConverter";

describe("dates", () => {
  test.each([
    ["UTC", "2027-01-14", "2027-01-14T12:00:00Z"],
    ["Pacific/Kiritimati", "2027-01-01", "2027-01-01T12:00:00+14:00"],
    ["Pacific/Pago_Pago", "2027-12-31", "2027-12-31T12:00:00-11:00"],
    ["America/Havana", "2027-03-14", "2027-03-14T12:00:00-04:00"],
  ])("in %s, %s opens at local noon", (timeZone, date, expectedInstant) => {
    const converter = createPickerConverter("date", timeZone);

    expect(converter.toPickerDate(date)).toEqual(new Date(expectedInstant));
  });

  test.each([
    ["Asia/Tokyo", "2027-01-14T00:00:00+09:00"],
    ["Pacific/Kiritimati", "2027-01-14T12:00:00+14:00"],
    ["America/Los_Angeles", "2027-01-14T23:59:00-08:00"],
  ])("in %s, %s selects its local date", (timeZone, instant) => {
    const converter = createPickerConverter("date", timeZone);

    expect(converter.fromPickerDate(new Date(instant))).toBe("2027-01-14");
  });
});

describe("times", () => {
  const converter = createPickerConverter("time", "Asia/Kathmandu");

  test("the picker displays the given time in its time zone", () => {
    const formatter = new Intl.DateTimeFormat("en-GB", {
      timeStyle: "short",
      timeZone: converter.timeZoneName,
    });

    expect(formatter.format(converter.toPickerDate("18:05"))).toBe("18:05");
  });

  test.each(["00:00", "02:30", "12:00", "23:59"])("%s is unchanged by a round trip", (time) => {
    expect(converter.fromPickerDate(converter.toPickerDate(time))).toBe(time);
  });
});
