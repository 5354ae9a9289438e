import { intradayStepOf, type ChartRange } from '@gold-shop/core/prices/historyRanges';
import type { ChartPoint } from '@gold-shop/core/prices/schemas';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';
import { useServerClock } from '../../../api/serverClock';
import { Column } from '../../../components/ui/Stack';
import { useWords } from '../../../i18n/useWords';
import { SPACE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import { chartScale, sideBeyond } from './chartScale';
import { lastDayUpTo } from './dayAxis';
import { Gaps } from './Gaps';
import { nearestPoint, PLOT_HEIGHT, plotPoints, spanOf, yOf } from './geometry';
import { AlarmLabels, DateAxis, HourAxis, LABEL_CHARACTER_WIDTH, LABEL_HEIGHT, PlotText } from './PlotLabels';
import { PriceLine } from './PriceLine';
import { Scrubber } from './Scrubber';
import type { AlarmLine } from './useAlarmLines';

interface PlotProps {
  /** At least one, oldest first. */
  prices: readonly ChartPoint[];
  alarms: readonly AlarmLine[];
  places: number;
  color: string;
  width: number;
  range: ChartRange;
  summary: string;
  markedDate: string;
  onMark(date: string): void;
}

/** The drawing: sell prices over their axes, the alarms, and a marker that follows a finger. */
export function Plot({
  prices,
  alarms,
  places,
  color,
  width: fullWidth,
  range,
  summary,
  markedDate,
  onMark,
}: PlotProps): ReactElement {
  const { format } = useWords();
  const palette = usePalette();
  const scale = useMemo(
    () =>
      chartScale(
        prices.map(({ sell }) => sell),
        alarms.map(({ target }) => target),
        places,
      ),
    [prices, alarms, places],
  );
  // Exchange rates keep their four decimals; round lira prices need none.
  const tickPlaces = places === 2 && scale.ticks.every(Number.isInteger) ? 0 : places;
  const ticks = scale.ticks.map((price) => ({
    y: yOf(scale, price),
    label: format.number(price, tickPlaces),
  }));
  const width =
    fullWidth - SPACE.sm - LABEL_CHARACTER_WIDTH * Math.max(...ticks.map(({ label }) => label.length));
  const presentStep = useServerClock((now) => (range === '1D' ? intradayStepOf(now) : null));
  const span = useMemo(
    () => (presentStep ? lastDayUpTo(presentStep) : spanOf(prices)),
    [presentStep, prices],
  );
  const points = useMemo(() => plotPoints(prices, scale, span, width), [prices, scale, span, width]);
  const marked = points.find(({ date }) => date === markedDate);
  const across = (y: number): Record<'x1' | 'x2' | 'y1' | 'y2', number> => {
    const inside = Math.min(Math.floor(y), PLOT_HEIGHT - 1) + 0.5;
    return { x1: 0, x2: width, y1: inside, y2: inside };
  };

  return (
    <Column accessible role="img" aria-label={summary} gap="sm" style={styles.frame}>
      <View>
        <View style={{ width, height: PLOT_HEIGHT }}>
          <Svg width={width} height={PLOT_HEIGHT}>
            {ticks.map(({ y, label }) => (
              <Line key={label} {...across(y)} stroke={palette.rule} />
            ))}
          </Svg>
          <View style={[StyleSheet.absoluteFill, styles.clipped]}>
            <PriceLine points={points} width={width} color={color} />
          </View>
          {range === '1D' && <Gaps points={points} span={span} width={width} color={color} />}
          <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
            {alarms
              .filter(({ target }) => !sideBeyond(scale, target))
              .map(({ id, target }) => (
                <Line key={id} {...across(yOf(scale, target))} stroke={palette.link} strokeDasharray="4 4" />
              ))}
            {marked && (
              <Line x1={marked.x} x2={marked.x} y1={marked.y} y2={PLOT_HEIGHT} stroke={palette.outline} />
            )}
          </Svg>
          <AlarmLabels alarms={alarms} scale={scale} points={points} width={width} />
          {marked && (
            <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
              <Circle
                cx={marked.x}
                cy={marked.y}
                r={5}
                fill={palette.text}
                stroke={palette.card}
                strokeWidth={2}
              />
            </Svg>
          )}
        </View>
        {ticks.map(({ y, label }) => (
          <PlotText key={label} style={[styles.tick, { top: y - LABEL_HEIGHT / 2 }]}>
            {label}
          </PlotText>
        ))}
      </View>
      {range === '1D' ? (
        <HourAxis span={span} width={width} />
      ) : (
        <DateAxis span={span} width={width} withYear={range === '1Y'} />
      )}
      <Scrubber onPoint={(x) => onMark(nearestPoint(points, x).date)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: SPACE.sm },
  clipped: { overflow: 'hidden' },
  tick: { position: 'absolute', right: 0 },
});
