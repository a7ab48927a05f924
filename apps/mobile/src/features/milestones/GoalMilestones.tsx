import { type Achievement, getDateInZone } from "@inchstone/domain";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { SectionHeader } from "../../components/SectionHeader";
import { Text } from "../../components/Text";
import { selectTimeZone } from "../../store/clockSlice";
import type { GoalSummary } from "../../store/goals/goalSummary";
import { useAppSelector } from "../../store/hooks";
import { selectGoalMilestones } from "../../store/milestones/milestoneSelectors";
import { MilestoneBadge } from "./MilestoneBadge";
import { describeMilestone, findNextStreak, MILESTONE_ICONS } from "./milestoneText";
import { useCelebration } from "./useCelebration";

const CELL_CLASS = "w-1/4 min-w-[82px] items-center px-0.5";
const FIRST_LOG: Achievement = { type: "firstLog", threshold: 1 };

function Caption({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <>
      <Text
        variant="caption"
        weight="semibold"
        isConstrained
        numberOfLines={3}
        className="mt-1.5 text-center"
      >
        {title}
      </Text>
      <Text variant="caption" tone="muted" isConstrained className="text-center">
        {detail}
      </Text>
    </>
  );
}

/** A goal's milestones, oldest first, followed by the next one to earn. */
export function GoalMilestones({ summary }: { summary: GoalSummary }): ReactNode {
  const formatter = useFormatter();
  const showCelebration = useCelebration();
  const timeZone = useAppSelector(selectTimeZone);
  const milestones = useAppSelector((state) => selectGoalMilestones(state, summary.goal.id));
  const next = milestones.length === 0 ? FIRST_LOG : findNextStreak(summary, milestones);
  return (
    <>
      <SectionHeader title="Milestones" />
      <Card className="flex-row flex-wrap gap-y-4 px-1.5 py-4">
        {[...milestones].reverse().map((milestone) => (
          <Pressable
            key={milestone.id}
            role="button"
            onPress={() => showCelebration({ milestone, summary })}
            className={`${CELL_CLASS} active:opacity-60`}
          >
            <MilestoneBadge type={milestone.type} goalColor={summary.goal.color} size={52} />
            <Caption
              title={describeMilestone(formatter, summary, milestone).shortTitle}
              detail={formatter.formatRelativeDate(
                getDateInZone(Date.parse(milestone.achievedAt), timeZone),
              )}
            />
          </Pressable>
        ))}
        {next && (
          <View accessible className={CELL_CLASS}>
            <View className="size-[52px] items-center justify-center rounded-full border border-faint border-dashed">
              <Icon icon={MILESTONE_ICONS[next.type]} size={24} tone="muted" />
            </View>
            <Caption
              title={describeMilestone(formatter, summary, next).shortTitle}
              detail={
                next.type === "streak"
                  ? `${next.threshold - summary.stats.currentStreak} to go`
                  : "Up next"
              }
            />
          </View>
        )}
      </Card>
    </>
  );
}
