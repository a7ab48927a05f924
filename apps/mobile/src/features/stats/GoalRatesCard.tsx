import type { Goal } from "@inchstone/domain";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Card } from "../../components/Card";
import { ProgressBar } from "../../components/charts/ProgressBar";
import { SegmentedControl } from "../../components/form/SegmentedControl";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { useIsNarrowWindow } from "../../components/useIsNarrowWindow";
import { useAppSelector } from "../../store/hooks";
import { useGoalPalette } from "../../theme/goalPalette";
import { getGoalIcon } from "../goals/goalIcons";
import { selectGoalRates } from "./statsSelectors";

const WINDOW_OPTIONS = [7, 30, 90].map((value) => ({ value, label: `${value} days` }));

function GoalRateRow({ goal, rate }: { goal: Goal; rate: number | null }): ReactNode {
  const navigation = useNavigation();
  const { formatPercent } = useFormatter();
  const { solid } = useGoalPalette(goal.color);
  const isNarrow = useIsNarrowWindow();
  return (
    <Pressable
      role="button"
      aria-label={`${goal.name}: ${rate === null ? "no result yet" : formatPercent(rate)}`}
      onPress={() => navigation.navigate("GoalDetail", { goalId: goal.id })}
      className="min-h-touch flex-row items-center gap-2.5 py-1 active:opacity-60"
    >
      <Icon icon={getGoalIcon(goal.icon)} color={solid} />
      <Text weight="medium" numberOfLines={2} className="flex-1">
        {goal.name}
      </Text>
      <View className={isNarrow ? "w-1/4" : "w-[36%]"}>
        <ProgressBar fraction={rate ?? 0} color={solid} />
      </View>
      <Text variant="label" weight="semibold" className="min-w-9 text-right">
        {formatPercent(rate)}
      </Text>
    </Pressable>
  );
}

export function GoalRatesCard(): ReactNode {
  const [dayCount, setDayCount] = useState(30);
  const rates = useAppSelector((state) => selectGoalRates(state, dayCount));
  return (
    <Card className="px-4 pt-3.5 pb-2">
      <View className="mb-1 flex-row flex-wrap items-center gap-x-6 gap-y-2">
        <Text role="heading" variant="heading">
          Completion
        </Text>
        <View className="grow">
          <SegmentedControl
            label="Period"
            options={WINDOW_OPTIONS}
            value={dayCount}
            onChange={setDayCount}
          />
        </View>
      </View>
      {rates.map(({ summary: { goal }, rate }) => (
        <GoalRateRow key={goal.id} goal={goal} rate={rate} />
      ))}
      {rates.length === 0 && (
        <Text tone="muted" className="py-3">
          No goal was due in the last {dayCount} days.
        </Text>
      )}
    </Card>
  );
}
