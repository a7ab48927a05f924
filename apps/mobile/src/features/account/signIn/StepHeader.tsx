import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconComponent } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { StatusTile } from "../StatusTile";

type StepHeaderProps = {
  icon: IconComponent;
  title: string;
  message: ReactNode;
};

export function StepHeader({ icon, title, message }: StepHeaderProps): ReactNode {
  return (
    <View className="mt-4 mb-2.5 px-1">
      <StatusTile icon={icon} tone="accent" size={60} />
      <Text role="heading" variant="display" className="mt-4">
        {title}
      </Text>
      <Text tone="muted" className="mt-1.5">
        {message}
      </Text>
    </View>
  );
}
