import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import { sideBeyond, type ChartScale } from './chartScale';
import { labelTops, nearestPoint, yOf, type PlotPoint } from './geometry';
import type { AlarmLine } from './useAlarmLines';

export const LABEL_HEIGHT = 20;
export const LABEL_CHARACTER_WIDTH = 7;
const THREE_DATES_FROM = 230;

/** Part of a drawing, so it keeps its size. The read-out and the ledger give the figures in the user's. */
export function PlotText({ style, ...rest }: ComponentProps<typeof Txt>): ReactElement {
  return (
    <Txt variant="note" tone="secondary" allowFontScaling={false} style={[styles.text, style]} {...rest} />
  );
}

interface OnPlot {
  points: readonly PlotPoint[];
  width: number;
}

export function DateAxis({ points, width, withYear }: OnPlot & { withYear: boolean }): ReactElement {
  const { format } = useWords();
  const [start, end] = [
    Date.parse(nearestPoint(points, 0).date),
    Date.parse(nearestPoint(points, width).date),
  ];
  const instants = withYear && width < THREE_DATES_FROM ? [start, end] : [start, (start + end) / 2, end];
  const dates = [...new Set(instants.map((instant) => format.date(instant, withYear ? 'medium' : 'short')))];
  return (
    <Row justify={dates.length > 1 ? 'space-between' : 'center'} style={{ width }}>
      {dates.map((date) => (
        <PlotText key={date}>{date}</PlotText>
      ))}
    </Row>
  );
}

/** An alarm beyond the axis has no line: its label lies on the edge and points the way. */
export function AlarmLabels({
  alarms,
  scale,
  points,
  width,
}: OnPlot & { alarms: readonly AlarmLine[]; scale: ChartScale }): ReactElement[] {
  const { linkWash } = usePalette();
  const tops = labelTops(
    alarms.map(({ target }) => yOf(scale, target)),
    LABEL_HEIGHT,
  );
  return alarms.map(({ id, target, label }, index) => {
    const clearanceAt = (x: number): number => Math.abs(nearestPoint(points, x).y - yOf(scale, target));
    const clearerEnd = clearanceAt(width * 0.2) >= clearanceAt(width) ? { left: 0 } : { right: 0 };
    const beyond = sideBeyond(scale, target);
    return (
      <Row
        key={id}
        gap="xs"
        style={[styles.alarm, clearerEnd, { top: tops[index], backgroundColor: linkWash }]}
      >
        <Icon name={beyond ? `arrow-${beyond}` : 'notifications'} size={11} tone="link" />
        <PlotText tone="link">{label}</PlotText>
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  text: { fontSize: 11, lineHeight: LABEL_HEIGHT, userSelect: 'none' },
  alarm: { position: 'absolute', paddingHorizontal: SPACE.sm, borderRadius: RADIUS.pill },
});
