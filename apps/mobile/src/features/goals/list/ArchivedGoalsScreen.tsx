import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { SectionedList } from "../../../components/list/SectionedList";
import { StackScreen } from "../../../components/screen/StackScreen";
import { Text } from "../../../components/Text";
import { selectGoalsByStatus } from "../../../store/goals/goalSelectors";
import { useAppSelector } from "../../../store/hooks";
import { useGoalArchiving } from "../useGoalArchiving";
import { GoalListRow, getGoalKey } from "./GoalListRow";

export function ArchivedGoalsScreen(): ReactNode {
  const archived = useAppSelector((state) => selectGoalsByStatus(state, "archived"));
  const setArchived = useGoalArchiving();
  const footnote = (
    <Text variant="caption" tone="muted" className="px-4 text-center">
      Archived days never count as missed. Restore a goal and its streak carries on.
    </Text>
  );
  return (
    <StackScreen title="Archived goals">
      <SectionedList
        sections={[{ items: archived }]}
        getKey={getGoalKey}
        renderRow={(summary) => (
          <GoalListRow
            summary={summary}
            control={
              <IconButton
                label={`Restore ${summary.goal.name}`}
                icon={ArchiveRestore}
                variant="control"
                onPress={() => setArchived(summary.goal, false)}
              />
            }
          />
        )}
        footer={archived.length > 0 ? footnote : undefined}
        emptyState={
          <EmptyState
            icon={Archive}
            title="Nothing archived"
            message="Need a break? Archive a goal from its page. It keeps its history and streak."
          />
        }
      />
    </StackScreen>
  );
}
