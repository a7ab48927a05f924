import { calculateLifetimeCompletion, type GoalStats } from "@inchstone/domain";
import Flame from "lucide-react-native/icons/flame";
import type { ReactNode } from "react";
import { useFormatter } from "../../../components/appContexts";
import { Icon } from "../../../components/Icon";
import { StatGrid } from "../../../components/StatGrid";

export function StreakStats({ stats }: { stats: GoalStats }): ReactNode {
  const { formatAmount, formatPercent } = useFormatter();
  const hasStreak = stats.currentStreak > 0;
  return (
    <StatGrid
      stats={[
        {
          label: "Current streak",
          value: formatAmount(stats.currentStreak),
          icon: <Icon icon={Flame} tone={hasStreak ? "accent" : "muted"} isFilled={hasStreak} />,
        },
        { label: "Best streak", value: formatAmount(stats.bestStreak) },
        { label: "Completion", value: formatPercent(calculateLifetimeCompletion(stats).rate) },
      ]}
    />
  );
}
