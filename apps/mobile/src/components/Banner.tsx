import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { TextButton, type TextButtonProps } from "./TextButton";

type BannerProps = {
  icon: IconComponent;
  message: string;
  variant?: "notice" | "error";
  action?: TextButtonProps;
};

export function Banner({ icon, message, variant = "notice", action }: BannerProps): ReactNode {
  const isError = variant === "error";
  return (
    <View
      className={`min-h-row flex-row items-center gap-3 rounded-card px-4 py-2.5 ${isError ? "bg-dangerTint" : "bg-accentTint"}`}
    >
      <Icon icon={icon} tone={isError ? "danger" : "accentText"} />
      <Text role="alert" variant="label" className="flex-1">
        {message}
      </Text>
      {action && (
        <View className="max-w-[40%]">
          <TextButton {...action} />
        </View>
      )}
    </View>
  );
}
