import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";
import { useTheme } from "@/theme";
import type { ChartLayout } from "../_lib/chartLayout";

const HEIGHT = 168;
/** Half a tick label's line height, which aligns each grid line with its label's centre. */
const INSET = 8;

/** The grid and the line. The parent provides the labels and the text alternative. */
export function ChartPlot({ layout }: { layout: ChartLayout }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const scaleX = (x: number) => INSET + x * (width - 2 * INSET);
  const scaleY = (y: number) => INSET + y * (HEIGHT - 2 * INSET);
  const hasOneSnapshot = layout.first === layout.last;

  return (
    <View
      testID="value-chart"
      style={styles.plot}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient
            id="area"
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={HEIGHT}
          >
            <Stop offset={0} stopColor={colors.brand} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.brand} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        {layout.ticks.map(({ value, y }) => (
          <Line
            key={value}
            x1={0}
            x2={width}
            y1={scaleY(y)}
            y2={scaleY(y)}
            stroke={colors.hairline}
          />
        ))}
        {layout.segments.map((segment, index) => {
          const end = segment.at(-1);
          if (!end) return null;
          // A single snapshot is extended to a dashed horizontal line, so the plot is not blank.
          const points = hasOneSnapshot ? [{ x: 0, y: end.y }, end] : segment;
          const startX = scaleX(points[0]?.x ?? 0);
          const linePath = `M${points.map(({ x, y }) => `${scaleX(x).toFixed(1)},${scaleY(y).toFixed(1)}`).join("L")}`;
          return (
            <Fragment key={index}>
              <Path
                d={`${linePath}V${scaleY(1)}H${startX}Z`}
                fill="url(#area)"
              />
              <Path
                d={linePath}
                fill="none"
                stroke={colors.brand}
                strokeWidth={2}
                strokeLinejoin="round"
                strokeLinecap="round"
                strokeDasharray={hasOneSnapshot ? [2, 6] : undefined}
              />
              <Circle
                cx={scaleX(end.x)}
                cy={scaleY(end.y)}
                r={5}
                fill={colors.brand}
                stroke={colors.card}
                strokeWidth={2}
              />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { flex: 1, height: HEIGHT } });
