import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconComponent } from "./Icon";

type IconTileProps = {
  icon: IconComponent;
  color: string;
  backgroundColor: string;
  size?: number;
  shape?: "square" | "circle";
};

export function IconTile({
  icon,
  color,
  backgroundColor,
  size = 44,
  shape = "square",
}: IconTileProps): ReactNode {
  return (
    <View
      className={`items-center justify-center ${shape === "circle" ? "rounded-full" : "rounded-field"}`}
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon icon={icon} size={size / 2} color={color} />
    </View>
  );
}
