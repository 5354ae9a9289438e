import { SIDES } from '@gold-shop/core/prices/items';
import { calculate, MAX_CALC_ROWS } from '@gold-shop/core/tools/calculator';
import type { ReactElement } from 'react';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Banner } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { calcRowAdded, selectCalcRows, type KeyedCalcRow } from '../../store/calculator';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { CalculatorRow } from './CalculatorRow';
import { liraText } from './figureTexts';
import { OnceRestored } from './OnceRestored';
import { ToolBand } from './ToolBand';
import { usePriceList } from './toolPrices';

function Rows({ rows }: { rows: KeyedCalcRow[] }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const add = { label: t('tools.calculator.add'), onPress: () => dispatch(calcRowAdded()) };
  if (rows.length === 0)
    return <Empty icon="calculator-outline" message={t('tools.calculator.empty')} action={add} />;
  return (
    <Column gap="md">
      <Ledger>
        {rows.map((row, index) => (
          <CalculatorRow key={row.id} row={row} position={index + 1} />
        ))}
      </Ledger>
      {rows.length < MAX_CALC_ROWS ? (
        <Button small kind="outline" icon="add" {...add} />
      ) : (
        <Banner message={t('tools.calculator.full', { limit: MAX_CALC_ROWS })} />
      )}
    </Column>
  );
}

export function Calculator(): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rows = useAppSelector(selectCalcRows);
  const { totals, leftOut } = calculate(rows, usePriceList());
  return (
    <Screen
      title={t('common.tabs.Tools')}
      band={
        <ToolBand
          tool="calculator"
          label={t('tools.calculator.totals.sell')}
          figure={liraText(words, totals?.sell)}
          leftOut={leftOut}
        >
          <Txt tone="secondary">
            {t('tools.calculator.totals.buy')} <Txt variant="strong">{liraText(words, totals?.buy)}</Txt>
          </Txt>
        </ToolBand>
      }
    >
      <FreshnessBanner />
      <OnceRestored slice="calculator">
        <Rows rows={rows} />
      </OnceRestored>
      {totals && (
        <Ledger>
          {SIDES.map((side) => (
            <ValueRow
              key={side}
              total
              label={t(`tools.calculator.totals.${side}`)}
              note={leftOut > 0 ? t('tools.leftOut', { rows: leftOut }) : t(`common.sideMeanings.${side}`)}
              value={format.money(totals[side])}
            />
          ))}
        </Ledger>
      )}
      <PriceNotice />
    </Screen>
  );
}
