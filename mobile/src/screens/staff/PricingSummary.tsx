import { isDelayed } from '@gold-shop/core/prices/freshness';
import { ITEM_IDS, ITEMS, type ItemId } from '@gold-shop/core/prices/items';
import type { ReactElement } from 'react';
import { useServerClock } from '../../api/serverClock';
import type { LivePricing } from '../../components/pricing/usePricing';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { useWords } from '../../i18n/useWords';

/** Gram gold's price, and whatever on the board needs a person. */
export function PricingSummary({ pricing, prices }: LivePricing): ReactElement {
  const { t, format, language } = useWords();
  const priceOf = (itemId: ItemId): LivePricing['prices'][number] | undefined =>
    prices.find(({ id }) => id === itemId);
  const namesWhere = (matches: (id: ItemId) => unknown): string => {
    const ids = ITEM_IDS.filter(matches);
    if (ids.length === ITEM_IDS.length) return t('publish.home.all');
    return ids.map((id) => ITEMS[id].name[language]).join(', ');
  };

  const gram = priceOf('gram');
  const warnings = [
    ['ageing', namesWhere((id) => pricing.overrides[id]?.ageing)],
    [
      'late',
      useServerClock((now) => namesWhere((id) => isDelayed(priceOf(id)?.updatedAt ?? new Date(now), now))),
    ],
    ['unpublished', namesWhere((id) => !priceOf(id))],
    [
      'feed',
      pricing.feedRefusal &&
        t(`publish.home.${pricing.feedRefusal.silverOnly ? 'silverRefused' : 'refused'}`),
    ],
  ] as const;

  return (
    <Ledger>
      {gram && <ValueRow total label={t('publish.gramSell')} value={format.price(gram.sell, 'gram')} />}
      <ValueRow
        label={t('publish.overrides.title')}
        value={namesWhere((id) => pricing.overrides[id]) || t('publish.home.none')}
      />
      {warnings.map(([kind, value]) =>
        value ? (
          <ValueRow key={kind} tone="caution" label={t(`publish.home.warnings.${kind}`)} value={value} />
        ) : null,
      )}
    </Ledger>
  );
}
