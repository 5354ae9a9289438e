import type { Overview } from '@gold-shop/core/shop/overview';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { useWords } from '../../i18n/useWords';

const MAX_NAMED = 3;

const firstOf = (names: string[], count = names.length): string =>
  names.slice(0, MAX_NAMED).join(', ') + (count > MAX_NAMED ? ', …' : '');
const firstOrders = (numbers: number[]): string => firstOf(numbers.map((number) => `#${number}`));

/** The orders and products that need a person. Nothing while there are none. */
export function Attention({ waiting, review, stuckRefunds, underBuyBack }: Overview): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const rows = (
    [
      {
        kind: 'waiting',
        icon: 'cube-outline',
        badge: waiting,
        onPress: () => navigation.navigate('StaffOrders'),
      },
      {
        kind: 'review',
        icon: 'warning-outline',
        badge: review.length,
        note: firstOrders(review),
        onPress: () => navigation.navigate('StaffOrders', { queue: 'review' }),
      },
      {
        kind: 'stuckRefunds',
        icon: 'warning-outline',
        badge: stuckRefunds.length,
        note: firstOrders(stuckRefunds),
        onPress: () => navigation.navigate('StaffOrders', { queue: 'refund_due' }),
      },
      {
        kind: 'underBuyBack',
        icon: 'warning-outline',
        badge: underBuyBack.count,
        note: firstOf(underBuyBack.names, underBuyBack.count),
        onPress: () => navigation.navigate('StaffProducts', { only: 'unorderable' }),
      },
    ] as const
  ).filter(({ badge }) => badge > 0);
  if (rows.length === 0) return null;

  return (
    <Section eyebrow={t('shop.staff.attention.title')}>
      <Ledger>
        {rows.map(({ kind, ...row }) => (
          <LinkRow key={kind} label={t(`shop.staff.attention.${kind}`)} {...row} />
        ))}
      </Ledger>
    </Section>
  );
}
