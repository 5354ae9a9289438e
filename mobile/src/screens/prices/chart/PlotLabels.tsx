import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import { sideBeyond, type ChartScale } from './chartScale';
import { hourMarks } from './dayAxis';
import { labelTops, nearestPoint, xOf, yOf, type PlotPoint, type TimeSpan } from './geometry';
import type { AlarmLine } from './useAlarmLines';

export const LABEL_HEIGHT = 20;
export const LABEL_CHARACTER_WIDTH = 7;
const THREE_DATES_FROM = 230;
const HOUR_LABEL_WIDTH = 48;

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

interface Axis {
  span: TimeSpan;
  width: number;
}

/** Midnight is labelled with the day that it begins. */
export function HourAxis({ span, width }: Axis): ReactElement {
  const { format } = useWords();
  return (
    <View style={{ width, height: LABEL_HEIGHT }}>
      {hourMarks(span).map((time) => {
        const hour = format.time(time).slice(0, 5);
        const left = Math.max(-SPACE.sm, xOf(span, time, width) - HOUR_LABEL_WIDTH / 2);
        return (
          <PlotText
            key={time}
            variant={hour === '00:00' ? 'label' : 'note'}
            align="center"
            style={[styles.hour, { left }]}
          >
            {hour === '00:00' ? format.date(time, 'short') : hour}
          </PlotText>
        );
      })}
    </View>
  );
}

export function DateAxis({
  span: { from: start, to: end },
  width,
  withYear,
}: Axis & { withYear: boolean }): ReactElement {
  const { format } = useWords();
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
  hour: { position: 'absolute', width: HOUR_LABEL_WIDTH },
  alarm: { position: 'absolute', paddingHorizontal: SPACE.sm, borderRadius: RADIUS.pill },
});
