import { getDayOfMonth, getWeekday, toDayIndex, toLocalDate } from "@inchstone/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Card } from "../../components/Card";
import { ProgressRing } from "../../components/charts/ProgressRing";
import { Text } from "../../components/Text";
import { useIsNarrowWindow } from "../../components/useIsNarrowWindow";
import { joinDetails } from "../../format/joinDetails";
import { selectToday } from "../../store/clockSlice";
import { useAppSelector } from "../../store/hooks";
import { useThemeColors } from "../../theme/useThemeColors";
import { selectWeekStrip } from "./dashboardSelectors";

export function WeekStrip(): ReactNode {
  const colors = useThemeColors();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { formatDate, formatWeekday } = useFormatter();
  const today = toDayIndex(useAppSelector(selectToday));
  const completions = useAppSelector(selectWeekStrip);
  return (
    <Card className="flex-row px-2">
      {completions.map(({ day, metCount, totalCount, rate }) => {
        const numberTone = day > today ? "muted" : "text";
        return (
          <Pressable
            key={day}
            role="button"
            aria-label={joinDetails(
              formatDate(day, "full"),
              totalCount > 0 && `${metCount} of ${totalCount} met`,
            )}
            onPress={() =>
              navigation.navigate("Tabs", {
                screen: "Calendar",
                params: { date: day === today ? undefined : toLocalDate(day) },
              })
            }
            className="flex-1 items-center gap-1 py-3 active:opacity-60"
          >
            <Text
              variant="caption"
              weight={day === today ? "bold" : "regular"}
              tone={day === today ? "accentText" : "muted"}
              isConstrained
            >
              {formatWeekday(getWeekday(day), "narrow")}
            </Text>
            <ProgressRing
              fraction={rate ?? 0}
              size={isNarrow ? 32 : 36}
              strokeWidth={isNarrow ? 3 : 4}
              color={colors.accent}
              trackColor={colors.control}
              fillColor={rate === 1 ? colors.accent : undefined}
            >
              <Text
                variant="label"
                weight={day > today ? "medium" : "semibold"}
                tone={rate === 1 ? "onAccent" : numberTone}
                isConstrained
              >
                {getDayOfMonth(day)}
              </Text>
            </ProgressRing>
          </Pressable>
        );
      })}
    </Card>
  );
}
