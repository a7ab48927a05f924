import type { Goal, ProgressEntry } from "@inchstone/domain";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useFormatter } from "../../components/appContexts";
import { ListRow } from "../../components/list/ListRow";
import {
  type SwipeAction,
  SwipeableRow,
  toAccessibilityProps,
} from "../../components/list/SwipeableRow";
import { Text } from "../../components/Text";
import { useEntryDeletion } from "./useEntryDeletion";
import { useLogSheet } from "./useLogSheet";

export function EntryRow({ goal, entry }: { goal: Goal; entry: ProgressEntry }): ReactNode {
  const { formatQuantity, formatRelativeDate } = useFormatter();
  const { editEntry } = useLogSheet();
  const deleteEntryWithUndo = useEntryDeletion();
  const actions: SwipeAction[] = [
    {
      label: "Delete",
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteEntryWithUndo(entry, goal.unit),
    },
  ];
  return (
    <SwipeableRow key={entry.id} actions={actions}>
      <ListRow
        title={formatQuantity(entry.amount, goal.unit)}
        subtitle={entry.note ?? undefined}
        value={
          <Text variant="caption" tone="muted">
            {formatRelativeDate(entry.date, "medium")}
          </Text>
        }
        hasChevron={false}
        onPress={() => editEntry(goal, entry)}
        {...toAccessibilityProps(actions)}
      />
    </SwipeableRow>
  );
}
