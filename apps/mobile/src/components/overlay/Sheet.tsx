import { type ReactNode, useEffect } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  FadeIn,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "../Text";
import { SheetScrollView } from "./SheetScrollView";
import { useBackButton } from "./useBackButton";

const DISMISS_DISTANCE = 80;
const TRANSITION_DURATION_MS = 220;

type SheetProps = {
  /** A string is shown as the title. Dragging the header down dismisses the sheet. */
  header: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  onDismiss(): void;
  children: ReactNode;
};

/** A bottom sheet, to be shown with `useOverlay`. */
export function Sheet({ header, footer, onDismiss, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(useWindowDimensions().height);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onDismiss();
    });
  useBackButton(onDismiss);

  // Not `SlideInDown`, which ends at the position that the sheet had before the keyboard opened.
  useEffect(
    () => dragOffset.set(withTiming(0, { duration: TRANSITION_DURATION_MS })),
    [dragOffset],
  );

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable aria-hidden onPress={() => onDismiss()} className="flex-1 bg-backdrop" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 8 }]}
      >
        <Animated.View
          exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
          style={styles.shrinkable}
        >
          <Animated.View style={[styles.shrinkable, dragStyle]}>
            <View
              role="dialog"
              collapsable={false}
              onAccessibilityEscape={() => onDismiss()}
              className="shrink rounded-t-sheet bg-surface"
              style={{ paddingBottom: insets.bottom + 14 }}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="gap-3 px-4 pt-2.5">
                  <View className="h-[5px] w-9 self-center rounded-full bg-border" />
                  {typeof header === "string" ? (
                    <Text role="heading" variant="title" className="px-1">
                      {header}
                    </Text>
                  ) : (
                    header
                  )}
                </View>
              </GestureDetector>
              <SheetScrollView>{children}</SheetScrollView>
              {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
            </View>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  shrinkable: { flexShrink: 1 },
});
