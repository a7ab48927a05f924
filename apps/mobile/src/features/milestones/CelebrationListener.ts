import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "../../components/appContexts";
import { useAppSelector } from "../../store/hooks";
import {
  type GoalMilestone,
  selectNextCelebration,
} from "../../store/milestones/milestoneSelectors";
import { markMilestonesSeen } from "../../store/milestones/milestoneThunks";
import { useSave } from "../useSave";
import { useCelebration } from "./useCelebration";

/** Celebrates unseen milestones, one goal at a time. */
export function CelebrationListener(): null {
  const { haptics } = useServices();
  const saveChange = useSave();
  const showCelebration = useCelebration();
  const nextCelebration = useAppSelector(selectNextCelebration);
  // `milestoneId` outlives the overlay, so a failure to save `seen` does not reopen it in a loop.
  const [lastCelebration, setLastCelebration] = useState({ milestoneId: "", isOpen: false });

  const celebrateMilestone = useEffectEvent(async (item: GoalMilestone): Promise<void> => {
    const milestoneId = item.milestone.id;
    setLastCelebration({ milestoneId, isOpen: true });
    haptics.playSuccess();
    await showCelebration(item);
    await saveChange(markMilestonesSeen(item.milestone.goalId));
    setLastCelebration({ milestoneId, isOpen: false });
  });

  useEffect(() => {
    if (
      nextCelebration &&
      !lastCelebration.isOpen &&
      nextCelebration.milestone.id !== lastCelebration.milestoneId
    )
      void celebrateMilestone(nextCelebration);
  }, [nextCelebration, lastCelebration]);

  return null;
}
