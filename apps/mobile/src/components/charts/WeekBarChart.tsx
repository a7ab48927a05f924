import { type DayIndex, getWeekday } from "@inchstone/domain";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Line, Rect, Text as SvgText } from "react-native-svg";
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
const LABEL_WIDTH = 32;
const MIN_BAR_HEIGHT = 6;
const MAX_CORNER_RADIUS = 8;
const BAR_WIDTH = 26;

/** Victory supplies the props. `x` and `y` are the top centre of the bar; `datum.y` is its height. */
type LabeledBarProps = {
  x?: number;
  y?: number;
  datum?: { y: number; fill: string; valueText: string };
};

function LabeledBar({ x = 0, y = 0, datum }: LabeledBarProps): ReactNode {
  const colors = useThemeColors();
  if (!datum) return null;
  return (
    <>
      <Rect
        x={x - BAR_WIDTH / 2}
        y={y}
        width={BAR_WIDTH}
        height={datum.y}
        rx={Math.min(datum.y / 2, MAX_CORNER_RADIUS)}
        fill={datum.fill}
      />
      {/* Interrupts the target line behind the label. */}
      <Rect
        x={x - LABEL_WIDTH / 2}
        y={y - LABEL_HEIGHT}
        width={datum.valueText ? LABEL_WIDTH : 0}
        height={LABEL_HEIGHT - 1}
        fill={colors.surface}
      />
      <SvgText
        x={x}
        y={y - 6}
        textAnchor="middle"
        fill={colors.text}
        fontFamily={FONT_FAMILIES.semibold}
        fontSize={FONT_SIZES.caption[0]}
      >
        {datum.valueText}
      </SvgText>
    </>
  );
}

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
    valueText: bar.valueText,
    fill: bar.value > 0 ? bar.color : colors.control,
  }));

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
              dataComponent={<LabeledBar />}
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
