import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { EmptyState } from "../../components/EmptyState";
import { SectionedList } from "../../components/list/SectionedList";
import { StackScreen } from "../../components/screen/StackScreen";
import { useAppSelector } from "../../store/hooks";
import { selectMilestoneHistory } from "../../store/milestones/milestoneSelectors";
import { MilestoneRow } from "./MilestoneRow";

export function MilestoneHistoryScreen(): ReactNode {
  const history = useAppSelector(selectMilestoneHistory);
  return (
    <StackScreen title="Milestones">
      <SectionedList
        sections={[{ items: history }]}
        getKey={({ milestone }) => milestone.id}
        renderRow={(item) => <MilestoneRow {...item} />}
        emptyState={
          <EmptyState
            icon={Trophy}
            title="No milestones yet"
            message="Your first log earns the first one."
          />
        }
      />
    </StackScreen>
  );
}
