import { useOverlay } from "../../components/overlay/OverlayProvider";
import type { GoalMilestone } from "../../store/milestones/milestoneSelectors";
import { Celebration } from "./Celebration";

/** The returned function resolves when the user dismisses the celebration. */
export function useCelebration(): (item: GoalMilestone) => Promise<void> {
  const openOverlay = useOverlay();
  return (item) => openOverlay((close) => <Celebration {...item} onClose={close} />);
}
