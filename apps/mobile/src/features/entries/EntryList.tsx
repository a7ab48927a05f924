import type { Goal, ProgressEntry } from "@inchstone/domain";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { type ReactElement, type ReactNode, useState } from "react";
import { SectionedList } from "../../components/list/SectionedList";
import { MessageCard } from "../../components/MessageCard";
import { selectRecentEntries } from "../../store/entries/entrySelectors";
import { useAppSelector } from "../../store/hooks";
import { EntryRow } from "./EntryRow";

const INITIAL_DAY_COUNT = 30;

function getEntryKey(entry: ProgressEntry): string {
  return entry.id;
}

export function EntryList({ goal, header }: { goal: Goal; header: ReactElement }): ReactNode {
  const [dayCount, setDayCount] = useState(INITIAL_DAY_COUNT);
  const { entries, hasMore } = useAppSelector((state) =>
    selectRecentEntries(state, goal.id, dayCount),
  );
  return (
    <SectionedList
      header={header}
      sections={[{ items: entries }]}
      getKey={getEntryKey}
      renderRow={(entry) => <EntryRow goal={goal} entry={entry} />}
      onEndReached={hasMore ? () => setDayCount(dayCount * 2) : undefined}
      emptyState={
        <MessageCard
          icon={PencilLine}
          title="No entries yet"
          message="What you log will show here."
        />
      }
    />
  );
}
