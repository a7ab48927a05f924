import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { useThemeColors } from "../theme/useThemeColors";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  primary: { className: "bg-text", tone: "inverse" },
  secondary: { className: "bg-control", tone: "text" },
  surface: { className: "bg-surface", tone: "text" },
  danger: { className: "bg-control", tone: "danger" },
  plain: { className: "", tone: "text" },
  plainDanger: { className: "", tone: "danger" },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const { className, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={`min-h-button flex-row items-center justify-center gap-2 rounded-button px-4 py-2 active:opacity-70 ${className} ${isDisabled ? "opacity-35" : ""}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} />
      )}
      <Text variant="heading" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
