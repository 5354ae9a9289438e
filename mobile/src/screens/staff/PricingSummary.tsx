import { isDelayed } from '@gold-shop/core/prices/freshness';
import { rowOf, type ItemId } from '@gold-shop/core/prices/items';
import type { ReactElement } from 'react';
import { useServerClock } from '../../api/serverClock';
import type { LivePricing } from '../../components/pricing/usePricing';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { useWords } from '../../i18n/useWords';
import { useRowNames } from '../../store/priceHooks';

/** Gram gold's price, and whatever on the board needs a person. */
export function PricingSummary({ pricing, prices }: LivePricing): ReactElement {
  const { t, format } = useWords();
  const nameOf = useRowNames();
  const priceOf = (itemId: ItemId): LivePricing['prices'][number] | undefined =>
    prices.find(({ id }) => id === itemId);
  const namesWhere = (matches: (id: ItemId) => unknown): string => {
    const ids = pricing.rows.map(({ id }) => id).filter(matches);
    if (ids.length === pricing.rows.length) return t('shop.staff.prices.all');
    return ids.map(nameOf).join(', ');
  };

  const gram = priceOf('gram');
  const warnings = [
    ['ageing', namesWhere((id) => pricing.overrides[id]?.ageing)],
    [
      'late',
      useServerClock((now) => namesWhere((id) => isDelayed(priceOf(id)?.updatedAt ?? new Date(now), now))),
    ],
    ['unpublished', namesWhere((id) => !priceOf(id) && rowOf(pricing.rows, id).visible)],
    [
      'feed',
      pricing.feedRefusal &&
        t(`shop.staff.prices.${pricing.feedRefusal.silverOnly ? 'silverRefused' : 'refused'}`),
    ],
  ] as const;

  return (
    <Ledger>
      {gram && <ValueRow total label={t('publish.gramSell')} value={format.price(gram.sell, 'gram')} />}
      <ValueRow
        label={t('publish.overrides.title')}
        value={namesWhere((id) => pricing.overrides[id]) || t('shop.staff.prices.none')}
      />
      {warnings.map(([kind, value]) =>
        value ? (
          <ValueRow key={kind} tone="caution" label={t(`shop.staff.prices.warnings.${kind}`)} value={value} />
        ) : null,
      )}
    </Ledger>
  );
}
