import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

export type StackScreenProps = {
  title?: string;
  dismissLabel?: "Back" | "Close";
  actions?: ReactNode;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of a pushed screen. `children` must scroll by themselves. */
export function StackScreen({
  title,
  dismissLabel = "Back",
  actions,
  footer,
  children,
}: StackScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center justify-between gap-2 px-4 pt-2 pb-3">
        <IconButton
          label={dismissLabel}
          icon={dismissLabel === "Close" ? X : ChevronLeft}
          onPress={navigation.goBack}
        />
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={1} className="flex-1 text-center">
            {title}
          </Text>
        )}
        <View className="min-w-touch flex-row gap-2">{actions}</View>
      </View>
      <View className="flex-1">{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 border-border border-t bg-background px-4 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
