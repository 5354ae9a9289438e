import { PENDING_LIFETIME_MS } from '@gold-shop/core/orders/orderStatus';
import type { Order } from '@gold-shop/core/orders/schemas';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServerClock } from '../../api/serverClock';
import { Icon, type IconName } from '../../components/ui/Icon';
import type { Mood } from '../../components/ui/Marks';
import { Panel } from '../../components/ui/Panel';
import { Txt } from '../../components/ui/Txt';
import { useWords, type Words } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { PaymentOutcome } from './paymentOutcome';

const MARKS: Record<PaymentOutcome, { mood: Mood; icon?: IconName }> = {
  checking: { mood: 'link' },
  awaitingBank: { mood: 'caution', icon: 'hourglass-outline' },
  unopened: { mood: 'caution', icon: 'card-outline' },
  paid: { mood: 'up', icon: 'checkmark' },
  failed: { mood: 'down', icon: 'close' },
  cancelled: { mood: 'caution', icon: 'close' },
};

const deadlineOf = (order: Order): number => Date.parse(order.createdAt) + PENDING_LIFETIME_MS;

function explain(
  { t, format }: Words,
  order: Order,
  outcome: PaymentOutcome,
  isOverdue: boolean,
): [what: string, detail: string] {
  if (outcome === 'paid') return [t('checkout.result.paid'), t('checkout.result.next')];
  if (outcome === 'awaitingBank')
    return [t('checkout.result.awaitingBank'), t('checkout.result.heldForBank')];
  if (outcome === 'checking' || outcome === 'unopened') {
    const time = format.time(deadlineOf(order)).slice(0, 5);
    return [
      t(`checkout.result.${outcome}`),
      t(isOverdue ? 'checkout.result.heldForBank' : 'checkout.result.heldUntil', { time }),
    ];
  }
  const reason = order.endReason
    ? t(`orders.endReasons.${order.endReason}`)
    : t(`orders.statuses.${order.status}`);
  return [
    reason,
    t(order.refund === 'none' ? 'checkout.result.notCharged' : `orders.refundNotes.${order.refund}`),
  ];
}

/** What became of a payment, and of the customer's money. */
export function Verdict({ order, outcome }: { order: Order; outcome: PaymentOutcome }): ReactElement {
  const words = useWords();
  const palette = usePalette();
  const hasCart = useAppSelector((state) => state.cart.lines.length > 0);
  const { mood, icon } = MARKS[outcome];
  const isOverdue = useServerClock((now) => now >= deadlineOf(order));
  const [what, detail] = explain(words, order, outcome, isOverdue);
  return (
    <Panel accessible style={styles.panel}>
      <View style={[styles.mark, { backgroundColor: palette[`${mood}Wash`] }]}>
        {icon ? (
          <Icon name={icon} size={30} tone={mood} />
        ) : (
          <ActivityIndicator color={palette[mood]} aria-hidden />
        )}
      </View>
      <Txt variant="strong" align="center">
        {what}
      </Txt>
      <Txt tone="secondary" align="center">
        {detail}
      </Txt>
      {hasCart && (outcome === 'failed' || outcome === 'cancelled') && (
        <Txt variant="value" align="center">
          {words.t('checkout.result.cartKept')}
        </Txt>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.gutter },
  mark: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
