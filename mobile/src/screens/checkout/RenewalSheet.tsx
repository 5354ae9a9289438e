import { difference } from '@gold-shop/core/common/decimal';
import type { Quote } from '@gold-shop/core/orders/schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Sheet } from '../../components/ui/Sheet';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { Countdown } from './Countdown';

type RenewalSheetProps = PropsWithChildren<{ quote: Quote; oldTotal: number; onClose(): void }>;

/** The old and the new total side by side. Its children are the way to pay the new one. */
export function RenewalSheet({ quote, oldTotal, onClose, children }: RenewalSheetProps): ReactElement {
  const { t, format } = useWords();
  const change = difference(quote.total, oldTotal);
  return (
    <Sheet
      title={t('checkout.renewal.title')}
      onClose={onClose}
      actions={
        <>
          {children}
          <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Txt tone="secondary">{t('checkout.renewal.body')}</Txt>
      <Ledger>
        <ValueRow label={t('checkout.renewal.before')} value={format.lira(oldTotal)} />
        <ValueRow
          label={t('checkout.renewal.difference')}
          value={
            change === 0 ? t('checkout.renewal.same') : format.money(change, { places: 0, signed: true })
          }
        />
        <ValueRow total label={t('checkout.renewal.after')} value={format.lira(quote.total)} />
      </Ledger>
      <Countdown quote={quote} />
    </Sheet>
  );
}
