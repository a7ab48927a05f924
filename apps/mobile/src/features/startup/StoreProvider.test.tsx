import { screen } from "@testing-library/react-native";
import { buildGoalRecords } from "../../../test/goalRecords";
import { createServices, pressButton, renderApp, restartApp } from "../../../test/renderApp";

async function restartWithDamage(damageStorage) {
  const services = await renderApp(buildGoalRecords());
  damageStorage(services.storage);
  await restartApp(services);
  return services;
}

const truncateCore = ({ values }) => values.set("inchstone/core", '{"goals":[');

test("Try again opens the data after a read error", async () => {
  const { storage } = await restartWithDamage((damaged) =>
    Object.assign(damaged, { failingReads: /core/ }),
  );
  storage.failingReads = null;
  await pressButton("Try again");
  expect(screen.getByText("Read")).toBeOnTheScreen();
});

test("data from a newer version asks for an update", async () => {
  await restartWithDamage(({ values }) => values.set("inchstone/version", "2"));
  expect(screen.getByText("Update Inchstone")).toBeOnTheScreen();
});

test("Share raw data shares the damaged text", async () => {
  const { fileSharer } = await restartWithDamage(truncateCore);
  await pressButton("Share raw data");
  expect(JSON.parse(fileSharer.sharedFiles[0].content)["inchstone/core"]).toBe('{"goals":[');
});

test("a cancelled Reset keeps the data", async () => {
  const { storage } = await restartWithDamage(truncateCore);
  await pressButton("Reset");
  await pressButton("Cancel");
  expect(storage.values.get("inchstone/core")).toBe('{"goals":[');
});

test("a confirmed Reset starts as a fresh install", async () => {
  await restartWithDamage(truncateCore);
  await pressButton("Reset");
  await pressButton("Erase and start over");
  expect(screen.getByText("No goals yet")).toBeOnTheScreen();
});

test("Try again recovers from a render error", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const locale = { languageTag: "not a language tag", uses24HourClock: false };
  await renderApp(buildGoalRecords(), { ...createServices(), getLocale: () => locale });
  locale.languageTag = "en-US";
  await pressButton("Try again");
  expect(screen.getByText("Read")).toBeOnTheScreen();
});
