import Coffee from "lucide-react-native/icons/coffee";
import PartyPopper from "lucide-react-native/icons/party-popper";
import type { ReactNode } from "react";
import { MessageCard } from "../../components/MessageCard";
import { SectionHeader } from "../../components/SectionHeader";
import type { GoalSummary } from "../../store/goals/goalSummary";
import { GoalCard } from "./GoalCard";

export function TodayGoalsSection({ summaries }: { summaries: GoalSummary[] }): ReactNode {
  if (summaries.length === 0) {
    return (
      <>
        <SectionHeader title="Goals" />
        <MessageCard
          icon={Coffee}
          title="Nothing due today"
          message="Rest up. Your streaks are safe."
        />
      </>
    );
  }

  const metCount = summaries.filter((summary) => summary.currentPeriod?.status === "met").length;
  return (
    <>
      <SectionHeader title="Goals" detail={`${metCount} of ${summaries.length} met`} />
      {summaries.map((summary) => (
        <GoalCard key={summary.goal.id} summary={summary} />
      ))}
      {metCount === summaries.length && (
        <MessageCard
          icon={PartyPopper}
          variant="success"
          title="All done for today"
          message="Anything more is a bonus."
        />
      )}
    </>
  );
}
