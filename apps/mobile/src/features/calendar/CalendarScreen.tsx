import {
  type DayIndex,
  getMonthRange,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
  toDayIndex,
  toLocalDate,
  toMonthIndex,
} from "@inchstone/domain";
import { CommonActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Pressable, useWindowDimensions } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Pager } from "../../components/Pager";
import { TabScreen } from "../../components/screen/TabScreen";
import { Text } from "../../components/Text";
import { selectToday } from "../../store/clockSlice";
import { useAppSelector } from "../../store/hooks";
import { usePullToRefresh } from "../account/usePullToRefresh";
import { DayTasksSection } from "../tasks/DayTasksSection";
import { CalendarMonth } from "./CalendarMonth";
import { DayGoalsSection } from "./DayGoalsSection";

/** Without a `date`, the selection is today and moves with it at midnight. */
export type CalendarParams = { date?: LocalDate } | undefined;

const FIRST_MONTH = toMonthIndex(toDayIndex(MIN_DATE));
const LAST_MONTH = toMonthIndex(toDayIndex(MAX_DATE));
/** In a narrower window "September" does not fit beside the three buttons. */
const LONG_MONTH_MIN_WIDTH = 390;

export function CalendarScreen({ route }: { route: { params?: CalendarParams } }): ReactNode {
  const navigation = useNavigation();
  const { formatDateFields } = useFormatter();
  const { width } = useWindowDimensions();
  const pullToRefresh = usePullToRefresh();
  const todayDate = useAppSelector(selectToday);
  const selectedDate = route.params?.date ?? todayDate;
  const today = toDayIndex(todayDate);
  const selectedDay = toDayIndex(selectedDate);
  const month = toMonthIndex(selectedDay);

  function selectDay(day: DayIndex): void {
    navigation.dispatch(
      CommonActions.setParams({ date: day === today ? undefined : toLocalDate(day) }),
    );
  }

  function stepMonth(step: -1 | 1): void {
    const nextMonth = Math.min(Math.max(month + step, FIRST_MONTH), LAST_MONTH);
    selectDay(nextMonth === toMonthIndex(today) ? today : getMonthRange(nextMonth).startDay);
  }

  const actions = (
    <>
      <Pressable
        role="button"
        onPress={() => selectDay(today)}
        className="min-h-touch justify-center rounded-full bg-surface px-3.5 active:opacity-60"
      >
        <Text variant="label" isConstrained>
          Today
        </Text>
      </Pressable>
      <Pager
        unit="month"
        hasPrevious={month > FIRST_MONTH}
        hasNext={month < LAST_MONTH}
        onStep={stepMonth}
      />
    </>
  );

  return (
    <TabScreen
      title={formatDateFields(selectedDay, {
        month: width < LONG_MONTH_MIN_WIDTH ? "short" : "long",
      })}
      overline={formatDateFields(selectedDay, { year: "numeric" })}
      actions={actions}
      pullToRefresh={pullToRefresh}
    >
      <CalendarMonth
        selectedDay={selectedDay}
        today={today}
        onSelectDay={selectDay}
        onSwipe={stepMonth}
      />
      <DayGoalsSection day={selectedDay} today={today} />
      <DayTasksSection date={selectedDate} />
    </TabScreen>
  );
}
