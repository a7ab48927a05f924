import type { Hundredths } from "../amount/hundredths";
import { type DayRange, toDayIndex } from "../date/dayIndex";
import { sumDayRange } from "../goal/dailyTotals";
import type { GoalContext } from "../goal/goalContext";

export type UnitTotal = { unit: string; total: Hundredths };

/** The amount logged in `range`, without entries dated after today. */
export function sumGoalRange({ dailyTotals, today }: GoalContext, range: DayRange): Hundredths {
  return sumDayRange(dailyTotals, range.startDay, Math.min(range.endDay, toDayIndex(today)));
}

/** Units that differ only in letter case share one total, under the first goal's spelling. */
export function listUnitTotals(contexts: GoalContext[], range: DayRange): UnitTotal[] {
  const totalsByUnit = new Map<string, UnitTotal>();
  for (const context of contexts) {
    const key = context.goal.unit.normalize().toLowerCase();
    const { unit, total } = totalsByUnit.get(key) ?? { unit: context.goal.unit, total: 0 };
    totalsByUnit.set(key, { unit, total: total + sumGoalRange(context, range) });
  }
  return [...totalsByUnit.values()].filter(({ total }) => total > 0);
}
