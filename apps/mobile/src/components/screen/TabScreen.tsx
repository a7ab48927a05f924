import { useScrollToTop } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useThemeColors } from "../../theme/useThemeColors";
import { Text } from "../Text";
import { useIsNarrowWindow } from "../useIsNarrowWindow";

/** At this font size "12 weeks ago" fits beside two buttons in 320 points. */
const NARROW_TITLE_SIZE = 28;

export type PullToRefresh = { isRefreshing: boolean; onRefresh(): void };

type TabScreenProps = {
  title: string;
  overline?: string;
  actions?: ReactNode;
  pullToRefresh?: PullToRefresh;
  children: ReactNode;
};

export function TabScreen({
  title,
  overline,
  actions,
  pullToRefresh,
  children,
}: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const colors = useThemeColors();
  const isNarrow = useIsNarrowWindow();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScrollView
        ref={scrollRef}
        refreshControl={
          pullToRefresh && (
            <RefreshControl
              refreshing={pullToRefresh.isRefreshing}
              onRefresh={pullToRefresh.onRefresh}
              tintColor={colors.muted}
            />
          )
        }
      >
        <View className="gap-2.5 px-4 pt-3 pb-6">
          <View className="mb-1 flex-row items-center gap-2 pl-1">
            <View className="flex-1">
              {overline !== undefined && (
                <Text variant="label" tone="muted">
                  {overline}
                </Text>
              )}
              <Text
                role="heading"
                variant="display"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={isNarrow && { fontSize: NARROW_TITLE_SIZE }}
              >
                {title}
              </Text>
            </View>
            {actions}
          </View>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
