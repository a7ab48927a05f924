import {
  findEntryDateError,
  fromHundredths,
  isCumulativeRule,
  toLocalDate,
} from "@inchstone/domain";
import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/list/ListRow";
import type { Formatter } from "../../format/createFormatter";
import { joinDetails } from "../../format/joinDetails";
import { useGoalPalette } from "../../theme/goalPalette";
import { useLogSheet } from "../entries/useLogSheet";
import { GoalIconTile } from "../goals/GoalIconTile";
import { describeProgress, describeQualifyingDays, formatRatio } from "../goals/progressText";
import type { DayGoal } from "./calendarSelectors";

function describeDay(
  formatter: Formatter,
  { summary: { goal }, goalDay: { day, total, period } }: DayGoal,
): string {
  const quantity = formatter.formatQuantity(fromHundredths(total), goal.unit);
  if (!period) return joinDetails(quantity, "not due");
  if (period.segment.rule.kind === "weeklyCount")
    return joinDetails(quantity, `${describeQualifyingDays(period)} in the week`);
  if (period.endDay > day) {
    return joinDetails(
      quantity,
      `${formatRatio(formatter, period.total, period.segment.target)} by ${formatter.formatDate(period.endDay)}`,
    );
  }
  const hasEarlierProgress =
    isCumulativeRule(period.segment.rule) && total > 0 && total < period.total;
  return joinDetails(
    describeProgress(formatter, period, goal.unit),
    hasEarlierProgress && `${quantity} on this day`,
  );
}

export function DayGoalRow({ summary, goalDay }: DayGoal): ReactNode {
  const { goal, today } = summary;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const palette = useGoalPalette(goal.color);
  const { addEntry } = useLogSheet();
  const date = toLocalDate(goalDay.day);
  const isMet = goalDay.period?.status === "met";
  const canLog = findEntryDateError(goal, date, today) === null;
  // A week or a month can be met by other days. This day then keeps its "+" beside the check.
  const isMetHere = isMet && goalDay.total > 0 && canLog;
  const check = <Icon icon={Check} size={22} tone="success" strokeWidth={2.5} />;

  return (
    <ListRow
      leading={<GoalIconTile goal={goal} />}
      title={goal.name}
      subtitle={describeDay(formatter, { summary, goalDay })}
      hasChevron={false}
      onPress={() => navigation.navigate("GoalDetail", { goalId: goal.id })}
      value={
        isMet &&
        !isMetHere && (
          <View
            role="img"
            collapsable={false}
            aria-label="Met"
            className={canLog ? "" : "w-touch items-center"}
          >
            {check}
          </View>
        )
      }
      control={
        canLog && (
          <Pressable
            role="button"
            aria-label={`${isMetHere ? "Met. " : ""}Log ${goal.name}`}
            onPress={() => addEntry(goal, date)}
            className="size-touch items-center justify-center active:opacity-60"
          >
            {isMetHere ? (
              check
            ) : (
              <IconTile
                icon={Plus}
                shape="circle"
                color={palette.solid}
                backgroundColor={palette.tint}
              />
            )}
          </Pressable>
        )
      }
    />
  );
}
