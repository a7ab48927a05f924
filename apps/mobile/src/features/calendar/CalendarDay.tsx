import { type DayIndex, getDayOfMonth } from "@inchstone/domain";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Text } from "../../components/Text";
import { joinDetails } from "../../format/joinDetails";
import { formatCount } from "../../format/units";
import { getGoalPalette } from "../../theme/goalPalette";
import { useColorSchemeName } from "../../theme/useThemeColors";
import type { DayGoal } from "./calendarSelectors";

/** With more dots than this, the last position shows "+N". */
const MAX_DOT_COUNT = 4;

const NUMBER_STYLES = {
  selectedToday: { className: "bg-accent", tone: "onAccent", weight: "bold" },
  selected: { className: "bg-text", tone: "inverse", weight: "bold" },
  today: { className: "border-2 border-accent", tone: "accentText", weight: "bold" },
  other: { className: "", tone: "text", weight: "medium" },
} as const;

type CalendarDayProps = {
  day: DayIndex;
  today: DayIndex;
  goals: DayGoal[];
  hasTasks: boolean;
  isSelected: boolean;
  onPress(): void;
};

function getNumberStyleName(isToday: boolean, isSelected: boolean): keyof typeof NUMBER_STYLES {
  if (isSelected) return isToday ? "selectedToday" : "selected";
  return isToday ? "today" : "other";
}

export function CalendarDay({
  day,
  today,
  goals,
  hasTasks,
  isSelected,
  onPress,
}: CalendarDayProps): ReactNode {
  const scheme = useColorSchemeName();
  const { formatDate } = useFormatter();
  const { className, tone, weight } = NUMBER_STYLES[getNumberStyleName(day === today, isSelected)];
  const dots = goals.filter(({ goalDay }) => goalDay.dot !== null);
  const visibleDots = dots.length > MAX_DOT_COUNT ? dots.slice(0, MAX_DOT_COUNT - 1) : dots;
  const filledCount = dots.filter(({ goalDay }) => goalDay.dot === "filled").length;
  const label = joinDetails(
    formatDate(day, "full"),
    dots.length > 0 && `${filledCount} of ${formatCount(dots.length, "goal")} met`,
    hasTasks && "has tasks",
  );

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-[54px] items-center pt-1 active:opacity-60"
    >
      <View>
        <View
          // Android loses the radius of a flattened view that gains a background.
          collapsable={false}
          className={`size-[30px] items-center justify-center rounded-full ${className}`}
        >
          <Text tone={tone} weight={weight} isConstrained>
            {getDayOfMonth(day)}
          </Text>
        </View>
        {hasTasks && (
          <View className="absolute -top-px -right-[5px] size-1.5 rounded-sm bg-muted" />
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-x-0.5 self-stretch px-0.5">
        {visibleDots.map(({ summary: { goal }, goalDay }) => {
          const color = getGoalPalette(goal.color, scheme).solid;
          return (
            <View
              key={goal.id}
              className={`my-[3.5px] size-[7px] rounded-full border-[1.5px] ${day > today ? "opacity-50" : ""}`}
              style={{
                borderColor: color,
                backgroundColor: goalDay.dot === "filled" ? color : undefined,
              }}
            />
          );
        })}
        {visibleDots.length < dots.length && (
          <Text variant="micro" tone="muted" allowFontScaling={false}>
            +{dots.length - visibleDots.length}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
