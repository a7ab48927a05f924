import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { type AccessibilityProps, Pressable, View } from "react-native";
import { FieldError } from "../form/FieldError";
import { Icon, type IconComponent } from "../Icon";
import { Text, type TextTone } from "../Text";

type ListRowProps = AccessibilityProps & {
  title: string;
  subtitle?: string;
  tone?: TextTone;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Read-only content after the title. A string is shown as muted text. */
  value?: ReactNode;
  /** A separate control at the end of the row. */
  control?: ReactNode;
  error?: string;
  onPress?(): void;
  hasChevron?: boolean;
};

export function ListRow({
  title,
  subtitle,
  tone = "text",
  icon,
  leading,
  value,
  control,
  error,
  onPress,
  hasChevron = Boolean(onPress) && !control,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const className = `min-h-row flex-1 flex-row items-center gap-3 py-2.5 pl-4 ${control || hasChevron ? "pr-3" : "pr-4"}`;
  const content = (
    <>
      {icon ? <Icon icon={icon} tone={tone === "text" ? "muted" : tone} /> : leading}
      <View className="flex-1">
        <Text weight="medium" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {typeof value === "string" ? (
        <Text tone={error ? "danger" : "muted"} className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : (
        value
      )}
      {hasChevron && (
        <View className="-ml-2">
          <Icon icon={ChevronRight} tone="muted" />
        </View>
      )}
    </>
  );

  return (
    <View>
      <View className="flex-row items-center">
        {onPress ? (
          <Pressable
            role="button"
            onPress={() => onPress()}
            className={`${className} active:opacity-60`}
            {...accessibilityProps}
          >
            {content}
          </Pressable>
        ) : (
          <View className={className}>{content}</View>
        )}
        {control && <View className="flex-row items-center gap-2 pr-4">{control}</View>}
      </View>
      {error !== undefined && (
        <View className="-mt-2 px-4 pb-3">
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}
