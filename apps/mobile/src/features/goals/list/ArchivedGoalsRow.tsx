import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { ListRow } from "../../../components/list/ListRow";
import { selectGoalsByStatus } from "../../../store/goals/goalSelectors";
import { useAppSelector } from "../../../store/hooks";

export function ArchivedGoalsRow(): ReactNode {
  const navigation = useNavigation();
  const archivedCount = useAppSelector((state) => selectGoalsByStatus(state, "archived").length);
  return (
    <ListRow
      icon={Archive}
      title="Archived goals"
      value={String(archivedCount)}
      onPress={() => navigation.navigate("ArchivedGoals")}
    />
  );
}
