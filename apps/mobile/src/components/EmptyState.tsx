import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import { Logo } from "./Logo";
import { Text } from "./Text";

type EmptyStateProps = {
  title: string;
  message: string;
  /** Defaults to the logo. */
  icon?: IconComponent;
  /** Buttons. */
  children?: ReactNode;
};

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center pt-6">
      <View className="size-36 items-center justify-center rounded-full bg-surface">
        {icon ? <Icon icon={icon} size={56} tone="accent" strokeWidth={1.5} /> : <Logo size={96} />}
      </View>
      <Text role="heading" variant="title" className="mt-4 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-2 max-w-[290px] text-center">
        {message}
      </Text>
      {children && <View className="mt-6 gap-2.5 self-stretch">{children}</View>}
    </View>
  );
}
