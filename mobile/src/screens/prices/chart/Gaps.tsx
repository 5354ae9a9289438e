import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../../i18n/useWords';
import { usePalette } from '../../../theme/PaletteContext';
import { gapsIn } from './dayAxis';
import { xOf, type PlotPoint, type TimeSpan } from './geometry';
import { PlotText } from './PlotLabels';

const LABELLED_FROM = 64;
const DOT = 4;

interface GapsProps {
  points: readonly PlotPoint[];
  span: TimeSpan;
  width: number;
  color: string;
}

/** Covers the line wherever nothing was published. A dot at each edge keeps a lone price in sight. */
export function Gaps({ points, span, width, color }: GapsProps): ReactElement {
  const { t } = useWords();
  const { page } = usePalette();
  const gaps = gapsIn(points, span);
  const edges = new Set(gaps.flatMap(({ from, to }) => [from, to]));
  return (
    <>
      {gaps.map(({ from, to }) => {
        const [left, right] = [xOf(span, from, width), xOf(span, to, width)];
        return (
          <View
            key={to}
            testID="chart-gap"
            style={[styles.gap, { left, width: right - left, backgroundColor: page }]}
          >
            {right - left >= LABELLED_FROM && <PlotText>{t('prices.chart.gap')}</PlotText>}
          </View>
        );
      })}
      {points
        .filter(({ date }) => edges.has(Date.parse(date)))
        .map(({ date, x, y }) => (
          <View
            key={date}
            style={[styles.dot, { left: x - DOT / 2, top: y - DOT / 2, backgroundColor: color }]}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  gap: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: DOT / 2 },
});
