import { type DayIndex, toMonthIndex } from "@inchstone/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Card } from "../../components/Card";
import { MonthGrid } from "../../components/MonthGrid";
import { useAppSelector } from "../../store/hooks";
import { selectWeekStart } from "../../store/settings";
import { selectTaskDays } from "../../store/tasks/taskSelectors";
import { CalendarDay } from "./CalendarDay";
import { selectMonthGoals } from "./calendarSelectors";

const SWIPE_DISTANCE = 40;

type CalendarMonthProps = {
  selectedDay: DayIndex;
  today: DayIndex;
  onSelectDay(day: DayIndex): void;
  onSwipe(step: -1 | 1): void;
};

export function CalendarMonth({
  selectedDay,
  today,
  onSelectDay,
  onSwipe,
}: CalendarMonthProps): ReactNode {
  const month = toMonthIndex(selectedDay);
  const weekStart = useAppSelector(selectWeekStart);
  const goalsByDay = useAppSelector((state) => selectMonthGoals(state, month));
  const taskDays = useAppSelector((state) => selectTaskDays(state, month));
  const swipeGesture = Gesture.Pan()
    .withTestId("month-swipe")
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false}>
        <Card className="px-1.5 pt-3.5 pb-1.5">
          <MonthGrid
            month={month}
            weekStart={weekStart}
            renderDay={(day) => (
              <CalendarDay
                day={day}
                today={today}
                goals={goalsByDay.get(day) ?? []}
                hasTasks={taskDays.has(day)}
                isSelected={day === selectedDay}
                onPress={() => onSelectDay(day)}
              />
            )}
          />
        </Card>
      </View>
    </GestureDetector>
  );
}
