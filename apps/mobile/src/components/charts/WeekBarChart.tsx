import { type DayIndex, getWeekday } from "@inchstone/domain";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { VictoryBar } from "victory-native";
import { FONT_FAMILIES, FONT_SIZES } from "../../theme/tokens";
import { useThemeColors } from "../../theme/useThemeColors";
import { useFormatter } from "../appContexts";
import { Text } from "../Text";

export type DayBar = { day: DayIndex; value: number; valueText: string; color: string };

type WeekBarChartProps = {
  bars: DayBar[];
  /** The value of a full-height bar, unless a bar or the target is larger. */
  minimumScale?: number;
  /** Drawn as a dashed line. */
  target?: number;
};

const PLOT_HEIGHT = 96;
const LABEL_HEIGHT = 22;
const MIN_BAR_HEIGHT = 6;
const MAX_CORNER_RADIUS = 8;

export function WeekBarChart({ bars, minimumScale = 0, target }: WeekBarChartProps): ReactNode {
  const colors = useThemeColors();
  const { formatWeekday } = useFormatter();
  const [width, setWidth] = useState(0);
  const height = PLOT_HEIGHT + LABEL_HEIGHT;
  const scale = Math.max(minimumScale, target ?? 0, ...bars.map((bar) => bar.value)) || 1;
  const toHeight = (value: number): number =>
    Math.max((value / scale) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
  // A week without values shows empty tracks instead of a blank area.
  const isEmpty = bars.every((bar) => bar.value === 0);
  const data = bars.map((bar, index) => ({
    x: index,
    y: isEmpty ? PLOT_HEIGHT : toHeight(bar.value),
    label: bar.valueText,
    fill: bar.value > 0 ? bar.color : colors.control,
  }));
  const getCornerRadius = ({ datum }: { datum?: { y: number } }): number =>
    Math.min((datum?.y ?? 0) / 2, MAX_CORNER_RADIUS);

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} className="gap-1.5">
      <View aria-hidden className="pointer-events-none" style={{ height }}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {target !== undefined && !isEmpty && (
              <Line
                x1={0}
                x2={width}
                y1={height - toHeight(target)}
                y2={height - toHeight(target)}
                stroke={colors.faint}
                strokeDasharray={[3, 3]}
              />
            )}
            <VictoryBar
              standalone={false}
              width={width}
              height={height}
              padding={{ top: LABEL_HEIGHT }}
              domain={{ x: [-0.5, bars.length - 0.5], y: [0, PLOT_HEIGHT] }}
              data={data}
              barWidth={26}
              cornerRadius={{ top: getCornerRadius, bottom: getCornerRadius }}
              style={{
                data: { fill: ({ datum }) => datum.fill },
                labels: {
                  fill: colors.text,
                  fontFamily: FONT_FAMILIES.semibold,
                  fontSize: FONT_SIZES.caption[0],
                  padding: 5,
                },
              }}
            />
          </Svg>
        )}
      </View>
      <View className="flex-row">
        {bars.map(({ day, valueText }) => (
          <Text
            key={day}
            aria-label={`${formatWeekday(getWeekday(day), "long")}: ${valueText || "none"}`}
            variant="caption"
            tone="muted"
            isConstrained
            className="flex-1 text-center"
          >
            {formatWeekday(getWeekday(day), "narrow")}
          </Text>
        ))}
      </View>
    </View>
  );
}
