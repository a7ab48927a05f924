import { expect, test } from "vitest";
import { buildRange, buildTask } from "../../test/builders";
import { buildTaskContext } from "../../test/taskBuilders";
import { listOccurrences } from "./occurrences";
import { planTaskEdit } from "./taskChanges";

test.each([
  ["2027-01-31", "monthly", "2027-02-01", ["2027-02-28", "2027-03-31"]],
  ["2028-02-29", "yearly", "2030-03-01", ["2031-02-28", "2032-02-29"]],
])("a task of %s made %s on %s occurs on %j", (dueDate, recurrence, today, expected) => {
  const task = buildTask({ dueDate });
  const { tasks, completions } = planTaskEdit(
    buildTaskContext([task], [], { today }),
    task,
    { ...task, recurrence },
    `${today}T12:00:00.000Z`,
  );
  const occurrences = listOccurrences(
    buildTaskContext(tasks, completions),
    buildRange(dueDate, expected[1]),
  );
  expect(occurrences.map(({ date }) => date)).toEqual(expected);
});
