import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-no-axes-column";
import Settings from "lucide-react-native/icons/settings";
import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { Platform, Pressable, View } from "react-native";
import { Icon, type IconComponent } from "../components/Icon";
import { Text } from "../components/Text";
import type { TabRoutes } from "./routes";

const TAB_ICONS: Record<keyof TabRoutes, IconComponent> = {
  Today: Sun,
  Calendar: CalendarDays,
  Stats: ChartColumn,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      // VoiceOver announces tabs only inside a "tabbar", a role that Android rejects.
      accessibilityRole={Platform.OS === "ios" ? "tabbar" : "tablist"}
      className="flex-row border-border border-t bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? "accentText" : "muted";

        function selectTab(): void {
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          navigation.navigate(route.name, route.params);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            className="flex-1 items-center gap-0.5 pt-2 active:opacity-60"
          >
            <Icon icon={TAB_ICONS[route.name as keyof TabRoutes]} size={24} tone={tone} />
            <Text
              variant="caption"
              weight={isSelected ? "semibold" : "medium"}
              tone={tone}
              isConstrained
            >
              {route.name}
            </Text>
            <View
              // Android loses the radius of a flattened view that gains a background.
              collapsable={false}
              className={`h-[3px] w-4 rounded-full ${isSelected ? "bg-accent" : ""}`}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
