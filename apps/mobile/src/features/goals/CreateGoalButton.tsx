import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";

export function CreateGoalButton({ variant }: { variant: "icon" | "full" }): ReactNode {
  const navigation = useNavigation();
  const Control = variant === "icon" ? IconButton : Button;
  return (
    <Control
      label="Create goal"
      icon={Plus}
      variant="primary"
      onPress={() => navigation.navigate("GoalEditor", {})}
    />
  );
}
