import type { Order } from '@gold-shop/core/orders/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords, type Words } from '../../i18n/useWords';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { EVENT_MARKS } from './eventMarks';
import { shownStatus } from './orderText';

function eventName({ t }: Words, status: keyof typeof EVENT_MARKS): string {
  if (status === 'pending_payment') return t('orders.placed');
  if (status === 'refund_due') return t('orders.refundStarted');
  return status === 'refunded' ? t('orders.refunds.done') : t(`orders.statuses.${status}`);
}

/** An order's stored events on a thin spine, oldest first, the latest in colour. */
export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const { events } = order;
  const words = useWords();
  const palette = usePalette();
  return (
    <Section eyebrow={words.t('orders.timeline')}>
      <Panel role="list" style={styles.panel}>
        {events.map((event, index) => {
          const latest = index === events.length - 1;
          const status = shownStatus(event.status, order);
          const { mood, icon } = EVENT_MARKS[status];
          const ring = latest
            ? { backgroundColor: palette[`${mood}Wash`], borderColor: palette[mood] }
            : { borderColor: palette.outline };
          return (
            <Row key={index} role="listitem" accessible gap="md" align="stretch">
              <Column align="center">
                <View style={[styles.ring, ring]}>
                  <Icon name={icon} size={16} tone={latest ? mood : 'secondary'} />
                </View>
                {!latest && <View style={[styles.thread, { backgroundColor: palette.outline }]} />}
              </Column>
              <Column grow style={!latest && styles.spaced}>
                <Txt variant={latest ? 'strong' : 'value'}>{eventName(words, status)}</Txt>
                <Txt variant="note" tone="secondary">
                  {words.format.dateTime(event.at)}
                </Txt>
              </Column>
            </Row>
          );
        })}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0 },
  ring: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  thread: { flex: 1, width: 1 },
  spaced: { paddingBottom: SPACE.lg },
});
