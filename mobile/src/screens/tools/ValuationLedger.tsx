import type { Valuation } from '@gold-shop/core/tools/portfolio';
import type { ReactElement } from 'react';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { useWords } from '../../i18n/useWords';
import { gainTexts } from './figureTexts';

export function ValuationLedger({
  value,
  gain,
  costedValue,
}: Valuation & { costedValue?: number }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  return (
    <Ledger>
      <ValueRow
        total
        label={t('tools.portfolio.value')}
        note={t('tools.portfolio.atBuy')}
        value={format.money(value)}
      />
      {costedValue !== undefined && (
        <ValueRow
          label={t('tools.portfolio.costed')}
          note={t('tools.portfolio.uncosted')}
          value={format.money(costedValue)}
        />
      )}
      {gain && <ValueRow label={t('tools.portfolio.totalCost')} value={format.money(gain.cost)} />}
      {gain && <ValueRow {...gainTexts(words, gain)} />}
    </Ledger>
  );
}
