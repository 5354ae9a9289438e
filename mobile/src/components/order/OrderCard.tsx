import type { Order } from '@gold-shop/core/orders/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { mmText } from '../product/productWords';
import { Panel } from '../ui/Panel';
import { Column, Row } from '../ui/Stack';
import { Touch } from '../ui/Touch';
import { Txt } from '../ui/Txt';
import { OrderTags } from './OrderTags';

const LINES_SHOWN = 3;

interface OrderCardProps {
  order: Order;
  /** Its detail stands beside the list. */
  current: boolean;
  withRecipient?: boolean;
  onPress(): void;
}

export function OrderCard({ order, current, withRecipient, onPress }: OrderCardProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { link } = usePalette();
  const more = order.lines.length - LINES_SHOWN;
  return (
    <Touch onPress={onPress}>
      <Panel style={[styles.card, current && { borderColor: link }]}>
        {current && <View style={[styles.spine, { backgroundColor: link }]} />}
        <Row wrap gap="xs" justify="space-between">
          <Txt variant="lead">{t('orders.numbered', { number: order.number })}</Txt>
          <Txt variant="lead">{format.lira(order.total)}</Txt>
        </Row>
        <Column>
          {withRecipient && order.addressSnapshot && (
            <Txt variant="value" numberOfLines={1}>
              {order.addressSnapshot.fullName} · {order.addressSnapshot.city}
            </Txt>
          )}
          {order.lines.slice(0, LINES_SHOWN).map(({ qty, name, innerDiameterMm: mm }, index) => (
            <Row key={index}>
              <Txt tone="secondary" numberOfLines={1} style={styles.name}>
                {qty} × {name}
              </Txt>
              {mm !== null && (
                <Txt variant="strong" tone="link">
                  {mmText(words, mm)}
                </Txt>
              )}
            </Row>
          ))}
          {more > 0 && <Txt tone="secondary">{t('orders.moreLines', { more })}</Txt>}
        </Column>
        <OrderTags order={order} />
      </Panel>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, overflow: 'hidden' },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  name: { flexShrink: 1 },
});
