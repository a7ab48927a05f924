import { type DayIndex, getDayOfMonth } from "@inchstone/domain";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Text } from "../../components/Text";
import { useIsNarrowWindow } from "../../components/useIsNarrowWindow";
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

function GoalDots({ dots, isFuture }: { dots: DayGoal[]; isFuture: boolean }): ReactNode {
  const scheme = useColorSchemeName();
  const isNarrow = useIsNarrowWindow();
  const hasOverflow = dots.length > MAX_DOT_COUNT;
  const visibleDots = hasOverflow ? dots.slice(0, MAX_DOT_COUNT - 1) : dots;
  const sizeClass = isNarrow ? "size-[5px] border" : "size-[7px] border-[1.5px]";
  return (
    <View className={`h-3.5 flex-row items-center ${hasOverflow ? "gap-px" : "gap-0.5"}`}>
      {visibleDots.map(({ summary: { goal }, goalDay }) => {
        const color = getGoalPalette(goal.color, scheme).solid;
        return (
          <View
            key={goal.id}
            className={`rounded-full ${sizeClass} ${isFuture ? "opacity-70" : ""}`}
            style={{
              borderColor: color,
              backgroundColor: goalDay.dot === "filled" ? color : undefined,
            }}
          />
        );
      })}
      {hasOverflow && (
        <Text
          variant="micro"
          tone="muted"
          allowFontScaling={false}
          style={isNarrow && { fontSize: 10 }}
        >
          +{dots.length - visibleDots.length}
        </Text>
      )}
    </View>
  );
}

export function CalendarDay({
  day,
  today,
  goals,
  hasTasks,
  isSelected,
  onPress,
}: CalendarDayProps): ReactNode {
  const { formatDate } = useFormatter();
  const { className, tone, weight } = NUMBER_STYLES[getNumberStyleName(day === today, isSelected)];
  const dots = goals.filter(({ goalDay }) => goalDay.dot !== null);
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
          <View className="absolute -top-px -right-[3px] size-1.5 rounded-sm bg-muted" />
        )}
      </View>
      <GoalDots dots={dots} isFuture={day > today} />
    </Pressable>
  );
}
