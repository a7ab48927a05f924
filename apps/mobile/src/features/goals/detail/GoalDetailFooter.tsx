import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import type { GoalSummary } from "../../../store/goals/goalSummary";
import { useLogSheet } from "../../entries/useLogSheet";
import { useGoalArchiving } from "../useGoalArchiving";

export function GoalDetailFooter({ summary }: { summary: GoalSummary }): ReactNode {
  const { goal, status, today } = summary;
  const navigation = useNavigation();
  const { addEntry } = useLogSheet();
  const setArchived = useGoalArchiving();

  if (status === "archived")
    return <Button label="Restore" onPress={() => setArchived(goal, false)} />;
  if (status === "active") {
    return (
      <Button
        label="Log progress"
        isDisabled={goal.startDate > today}
        onPress={() => addEntry(goal)}
      />
    );
  }
  return (
    <View className="flex-row gap-2.5">
      <View className="flex-1">
        <Button
          label="Log progress"
          variant="surface"
          onPress={() => addEntry(goal, goal.endDate ?? today)}
        />
      </View>
      <View className="flex-1">
        <Button
          label="Extend goal"
          onPress={() => navigation.navigate("GoalEditor", { goalId: goal.id, isExtension: true })}
        />
      </View>
    </View>
  );
}
