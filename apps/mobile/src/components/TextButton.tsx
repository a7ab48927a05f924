import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Text } from "./Text";

export type TextButtonProps = { label: string; onPress(): void };

export function TextButton({ label, onPress }: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-touch min-w-touch items-center justify-center active:opacity-60"
    >
      <Text variant="label" weight="semibold" tone="accentText">
        {label}
      </Text>
    </Pressable>
  );
}
