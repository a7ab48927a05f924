import {
  isSameRule,
  type LocalDate,
  normalizeRule,
  type ScheduleKind,
  type ScheduleRule,
} from "@inchstone/domain";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { FieldError } from "../../../components/form/FieldError";
import { useDiscardGuard } from "../../../components/form/useDiscardGuard";
import { ListCard } from "../../../components/list/ListCard";
import { ListRow } from "../../../components/list/ListRow";
import { ScrollScreen } from "../../../components/screen/ScrollScreen";
import { useGoalPalette } from "../../../theme/goalPalette";
import { NextDueDates } from "./NextDueDates";
import { ScheduleOptions } from "./ScheduleOptions";
import { createScheduleDraft, findScheduleError } from "./scheduleDraft";

export type SchedulePickerParams = {
  goalId: string;
  rule: ScheduleRule;
  color: string;
  startDate: LocalDate;
  endDate: LocalDate | null;
};

const KINDS: { kind: ScheduleKind; title: string; subtitle?: string }[] = [
  { kind: "daily", title: "Daily" },
  { kind: "weeklyCount", title: "Weekly", subtitle: "A number of days a week, any days" },
  { kind: "weekdays", title: "Specific weekdays" },
  { kind: "monthly", title: "Monthly", subtitle: "On chosen days of the month" },
  { kind: "yearly", title: "Yearly" },
  { kind: "interval", title: "Custom", subtitle: "Every few days, weeks or months" },
];

export function SchedulePickerScreen({
  route,
}: StaticScreenProps<SchedulePickerParams>): ReactNode {
  const { rule, color, startDate } = route.params;
  const navigation = useNavigation();
  const palette = useGoalPalette(color);
  const [draft, setDraft] = useState(() => createScheduleDraft(rule, startDate));
  const disableDiscardGuard = useDiscardGuard(!isSameRule(draft, rule));
  const error = findScheduleError(draft);
  const updateDraft = (changes: Partial<ScheduleRule>): void => setDraft({ ...draft, ...changes });

  function submitRule(): void {
    disableDiscardGuard();
    navigation.dispatch(
      StackActions.popTo("GoalEditor", { pickedRule: normalizeRule(draft) }, { merge: true }),
    );
  }

  return (
    <ScrollScreen
      title="Schedule"
      footer={<Button label="Done" isDisabled={error !== undefined} onPress={submitRule} />}
    >
      <ListCard>
        {KINDS.map(({ kind, title, subtitle }) => (
          <View key={kind}>
            <ListRow
              role="radio"
              aria-label={title}
              aria-checked={kind === draft.kind}
              title={title}
              subtitle={subtitle}
              value={
                <View
                  className={`size-6 rounded-full ${kind === draft.kind ? "border-[7px] border-text" : "border-2 border-muted"}`}
                />
              }
              hasChevron={false}
              onPress={() => updateDraft({ kind })}
            />
            {kind === draft.kind && kind !== "daily" && (
              <View className="gap-2.5 px-4 pb-3.5">
                <ScheduleOptions draft={draft} color={palette.strong} onChange={updateDraft} />
                <FieldError message={error} />
              </View>
            )}
          </View>
        ))}
      </ListCard>
      {error === undefined && <NextDueDates {...route.params} rule={normalizeRule(draft)} />}
    </ScrollScreen>
  );
}
