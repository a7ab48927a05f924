import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { TextButton, type TextButtonProps } from "./TextButton";

type SectionHeaderProps = { title: string; detail?: string; action?: TextButtonProps };

/** Its negative margin cancels the gap that a screen leaves before the next card. */
export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="-mb-2.5 min-h-touch flex-row flex-wrap content-center items-center gap-x-3 px-1">
      <Text role="heading" variant="heading" className="grow py-1">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="label" tone="muted" className="py-1">
          {detail}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </View>
  );
}
