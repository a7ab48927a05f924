import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../components/Icon";

type CheckboxMarkProps = { isChecked: boolean; isOverdue?: boolean };

/** The box of a checkbox. The pressable around it carries the role and the name. */
export function CheckboxMark({ isChecked, isOverdue = false }: CheckboxMarkProps): ReactNode {
  const openClass = isOverdue ? "border-danger" : "border-muted";
  return (
    <View
      className={`size-6 items-center justify-center rounded-lg border-2 ${isChecked ? "border-text bg-text" : openClass}`}
    >
      {isChecked && <Icon icon={Check} size={15} tone="inverse" strokeWidth={3} />}
    </View>
  );
}
