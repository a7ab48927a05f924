import { type Achievement, getDateInZone } from "@inchstone/domain";
import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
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

/** In a narrower window a date with its year does not fit a quarter of the card. */
const FOUR_COLUMN_MIN_WIDTH = 375;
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
  const { width } = useWindowDimensions();
  const cellClass = `items-center px-0.5 ${width < FOUR_COLUMN_MIN_WIDTH ? "w-[33.3%]" : "w-1/4"}`;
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
            className={`${cellClass} active:opacity-60`}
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
          <View accessible className={cellClass}>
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
