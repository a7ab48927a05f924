import type { LocalDate, TaskOccurrence } from "@inchstone/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useFormatter } from "../../components/appContexts";
import { ListCard } from "../../components/list/ListCard";
import { ListRow } from "../../components/list/ListRow";
import type { Formatter } from "../../format/createFormatter";
import { selectToday } from "../../store/clockSlice";
import { useAppSelector } from "../../store/hooks";
import { TaskRow } from "./TaskRow";

/** The card is not virtualized, so it mounts a long list one page at a time. */
const PAGE_SIZE = 25;

type TaskListCardProps = {
  occurrences: TaskOccurrence[];
  describeRow(formatter: Formatter, occurrence: TaskOccurrence, today: LocalDate): string;
  /** A last row. */
  footer?: ReactNode;
};

export function TaskListCard({ occurrences, describeRow, footer }: TaskListCardProps): ReactNode {
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const hiddenCount = occurrences.length - rowLimit;
  return (
    <ListCard>
      {occurrences.slice(0, rowLimit).map((occurrence) => (
        <TaskRow
          key={`${occurrence.task.id}/${occurrence.date}`}
          {...occurrence}
          detail={describeRow(formatter, occurrence, today)}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          icon={ChevronDown}
          title="Show more"
          value={`${hiddenCount} more`}
          hasChevron={false}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
      {footer}
    </ListCard>
  );
}
