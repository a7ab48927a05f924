import { expect, type Page, test } from "@playwright/test";
import {
  getButton,
  openApp,
  openTab,
  pickValue,
  pressButton,
  typeText,
} from "../support/appActions";

const selectDay = (page: Page, day: number) => pressButton(page, new RegExp(`, January ${day}\\b`));

async function toggleTasksMode(page: Page) {
  await openTab(page, "Settings");
  await page.getByRole("switch", { name: "Tasks" }).click();
  await openTab(page, "Calendar");
}

async function addTask(page: Page, day: number, title: string, recurrence = "Never") {
  await selectDay(page, day);
  await pressButton(page, "Add task");
  await page.getByRole("radio", { name: recurrence }).click();
  await typeText(page, "Title", title);
  await page.keyboard.press("Enter");
}

async function openTask(page: Page, day: number, title: string) {
  await selectDay(page, day);
  await pressButton(page, new RegExp(`^${title}`));
}

test("a planned week survives moving, skipping, ending, the mode switch and a reload", async ({
  page,
}) => {
  await openApp(page);
  await toggleTasksMode(page);

  await test.step("plan the week", async () => {
    await addTask(page, 14, "Water the plants", "Weekly");
    await page.getByRole("checkbox", { name: "Water the plants" }).click();
    await addTask(page, 15, "Pay rent", "Monthly");
    await addTask(page, 16, "Call the dentist");
  });

  await test.step("move one occurrence", async () => {
    await openTask(page, 15, "Pay rent");
    await pressButton(page, "Move Jan 15 to another day");
    await pressButton(page, "Pick a date");
    await pickValue(page, "2027-01-18");
  });

  await test.step("skip one occurrence", async () => {
    await openTask(page, 21, "Water the plants");
    await pressButton(page, "Delete");
    await pressButton(page, "Delete Jan 21 only");
  });

  await test.step("stop the weekly task after January 28", async () => {
    await openTask(page, 28, "Water the plants");
    await pressButton(page, /^Ends/);
    await pickValue(page, "2027-01-28");
    await pressButton(page, "Save");
  });

  await test.step("switch the mode off and on", async () => {
    await toggleTasksMode(page);
    await expect(getButton(page, /Add task|has tasks/)).toHaveCount(0);
    await toggleTasksMode(page);
    await getButton(page, "Add task").waitFor();
  });

  await page.reload();
  await expect(page.getByRole("checkbox", { name: "Water the plants" })).toBeChecked();
  await openTab(page, "Calendar");
  await expect(getButton(page, /has tasks/)).toHaveText(["14", "16", "18", "28"]);
  await pressButton(page, "Next month");
  await expect(getButton(page, /has tasks/)).toHaveText(["15"]);
});
