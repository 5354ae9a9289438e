import { memo, type ReactNode } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import { PLOT_HEIGHT, type PlotPoint } from './geometry';

interface PriceLineProps {
  points: readonly PlotPoint[];
  width: number;
  color: string;
}

/** The library's axis starts at zero, so it is given heights in points instead of prices. */
export const PriceLine = memo(function PriceLine({ points, width, color }: PriceLineProps): ReactNode {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;
  const data = points.map(({ x, y }, index) => ({
    value: PLOT_HEIGHT - y,
    spacing: (points[index + 1]?.x ?? width) - x,
  }));

  return (
    <LineChart
      areaChart
      data={data}
      width={width}
      height={PLOT_HEIGHT}
      maxValue={PLOT_HEIGHT}
      initialSpacing={first.x}
      // The area is closed by this mean spacing, whatever each point's own.
      spacing={(last.x - first.x) / (points.length - 1)}
      endSpacing={0}
      // Without it the line is drawn one point too high.
      yAxisExtraHeight={1}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      hideAxesAndRules
      hideDataPoints
      disableScroll
      // Even unanimated, the library sets timers by this duration and never clears them.
      animationDuration={0}
      color={color}
      thickness={2}
      strokeLinecap="round"
      startFillColor={color}
      endFillColor={color}
      startOpacity={0.32}
      endOpacity={0.01}
    />
  );
});
