import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon, type IconComponent } from "./Icon";

const VARIANTS = {
  surface: { className: "bg-surface", tone: "text" },
  primary: { className: "bg-text", tone: "inverse" },
  control: { className: "bg-control", tone: "text" },
  danger: { className: "bg-surface", tone: "danger" },
  plain: { className: "", tone: "muted" },
} as const;

type IconButtonProps = {
  label: string;
  icon: IconComponent;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
};

export function IconButton({
  label,
  icon,
  onPress,
  variant = "surface",
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { className, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`size-touch items-center justify-center rounded-full active:opacity-60 ${className} ${isDisabled ? "opacity-30" : ""}`}
    >
      <Icon icon={icon} size={22} tone={tone} />
    </Pressable>
  );
}
