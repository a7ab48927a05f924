import { type DayIndex, toMonthIndex } from "@inchstone/domain";
import Coffee from "lucide-react-native/icons/coffee";
import type { ReactNode } from "react";
import { useFormatter } from "../../components/appContexts";
import { ListCard } from "../../components/list/ListCard";
import { MessageCard } from "../../components/MessageCard";
import { SectionHeader } from "../../components/SectionHeader";
import { useIsNarrowWindow } from "../../components/useIsNarrowWindow";
import { useAppSelector } from "../../store/hooks";
import { selectMonthGoals } from "./calendarSelectors";
import { DayGoalRow } from "./DayGoalRow";

export function DayGoalsSection({ day, today }: { day: DayIndex; today: DayIndex }): ReactNode {
  const { formatDate } = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const goals =
    useAppSelector((state) => selectMonthGoals(state, toMonthIndex(day)).get(day)) ?? [];
  const metCount = goals.filter(({ goalDay }) => goalDay.period?.status === "met").length;
  const detail = day > today ? `${goals.length} due` : `${metCount} of ${goals.length} met`;
  return (
    <>
      <SectionHeader
        title={formatDate(day, isNarrow ? "medium" : "full")}
        detail={goals.length > 0 ? detail : undefined}
      />
      {goals.length === 0 ? (
        <MessageCard icon={Coffee} title="No goals due" message="Nothing is planned or logged." />
      ) : (
        <ListCard>
          {goals.map((item) => (
            <DayGoalRow key={item.summary.goal.id} {...item} />
          ))}
        </ListCard>
      )}
    </>
  );
}
