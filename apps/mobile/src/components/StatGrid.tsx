import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { Text } from "./Text";

type Stat = { label: string; value: string; icon?: ReactNode };

const MAX_SINGLE_ROW_COUNT = 4;
const COLUMN_COUNT = 3;

export function StatGrid({ stats }: { stats: Stat[] }): ReactNode {
  const columnCount = stats.length <= MAX_SINGLE_ROW_COUNT ? stats.length : COLUMN_COUNT;
  return (
    <Card className="flex-row flex-wrap gap-y-4 py-3.5">
      {stats.map(({ label, value, icon }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className={`items-center border-border px-1 ${index % columnCount === 0 ? "" : "border-l"}`}
          style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}
        >
          <View className="flex-row items-center gap-1">
            {icon}
            <Text
              variant="title"
              isConstrained
              numberOfLines={1}
              adjustsFontSizeToFit
              className="shrink"
            >
              {value}
            </Text>
          </View>
          <Text
            variant="caption"
            tone="muted"
            isConstrained
            numberOfLines={2}
            className="text-center"
          >
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
