import { getDateInZone } from "@inchstone/domain";
import type { ReactNode } from "react";
import { useFormatter } from "../../components/appContexts";
import { ListRow } from "../../components/list/ListRow";
import { Text } from "../../components/Text";
import { selectTimeZone } from "../../store/clockSlice";
import { useAppSelector } from "../../store/hooks";
import type { GoalMilestone } from "../../store/milestones/milestoneSelectors";
import { MilestoneBadge } from "./MilestoneBadge";
import { describeMilestone } from "./milestoneText";
import { useCelebration } from "./useCelebration";

export function MilestoneRow({ milestone, summary }: GoalMilestone): ReactNode {
  const formatter = useFormatter();
  const showCelebration = useCelebration();
  const timeZone = useAppSelector(selectTimeZone);
  return (
    <ListRow
      leading={<MilestoneBadge type={milestone.type} goalColor={summary.goal.color} size={40} />}
      title={describeMilestone(formatter, summary, milestone).title}
      subtitle={summary.goal.name}
      value={
        <Text variant="caption" tone="muted">
          {formatter.formatRelativeDate(getDateInZone(Date.parse(milestone.achievedAt), timeZone))}
        </Text>
      }
      hasChevron={false}
      onPress={() => showCelebration({ milestone, summary })}
    />
  );
}
