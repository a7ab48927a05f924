import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "../Text";

/** Points between a bottom toast and the safe area, which clear the tab bar or a screen's footer. */
export const TOAST_BOTTOM_OFFSET = 88;

/** Points between the safe area and a top toast, which clear a screen's title. */
const TOAST_TOP_OFFSET = 80;

const TOAST_TIMEOUT_MS = 5000;

export type ToastRequest = { message: string; onUndo?(): void };

type ToastProps = ToastRequest & { edge: "top" | "bottom"; onDismiss(): void };

export function Toast({ message, onUndo, edge, onDismiss }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  const position =
    edge === "top"
      ? { top: insets.top + TOAST_TOP_OFFSET }
      : { bottom: insets.bottom + TOAST_BOTTOM_OFFSET };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onDismiss, TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message, onDismiss]);

  return (
    <Animated.View
      entering={FadeIn.duration(120)}
      style={{ position: "absolute", left: 16, right: 16, ...position }}
    >
      <View className="min-h-field flex-row items-center rounded-button bg-text">
        <Text
          role="alert"
          weight="medium"
          tone="inverse"
          numberOfLines={3}
          onPress={onDismiss}
          className="flex-1 px-4 py-3"
        >
          {message}
        </Text>
        {onUndo && (
          <Pressable
            role="button"
            onPress={() => {
              onDismiss();
              onUndo();
            }}
            className="min-h-field justify-center px-4 active:opacity-60"
          >
            <Text weight="bold" tone="inverse">
              Undo
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
