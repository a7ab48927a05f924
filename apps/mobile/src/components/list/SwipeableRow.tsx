import { type ReactNode, useRef } from "react";
import { type AccessibilityProps, Pressable, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon, type IconComponent } from "../Icon";
import { Text } from "../Text";

export type SwipeAction = {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress(): void;
};

/** Spread on the row's focusable element, so screen readers offer the swipe actions. */
export function toAccessibilityProps(actions: SwipeAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

/** In a recycling list, give it the record's id as `key`, so an open row is not reused. */
export function SwipeableRow({
  actions,
  children,
}: {
  actions: SwipeAction[];
  children: ReactNode;
}): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function renderActions(): ReactNode {
    return (
      <View aria-hidden className="flex-row">
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <Pressable
            key={label}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
            className={`w-[76px] items-center justify-center active:opacity-70 ${isDestructive ? "bg-danger" : "bg-muted"}`}
          >
            <Icon icon={icon} size={18} tone="inverse" />
            <Text variant="caption" weight="medium" tone="inverse" isConstrained>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable ref={swipeableRef} renderRightActions={renderActions} overshootRight={false}>
      <View className="bg-surface">{children}</View>
    </Swipeable>
  );
}
