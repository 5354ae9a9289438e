import { rowName, type BoardRow } from '@gold-shop/core/prices/items';
import { convert, type Conversion, type ConverterEntry } from '@gold-shop/core/tools/converter';
import { LIRA_PLACES } from '@gold-shop/core/tools/quantities';
import type { ReactElement } from 'react';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { Screen } from '../../components/Screen';
import { ValueRow } from '../../components/ui/LedgerRows';
import { NumberField, type NumberFieldProps } from '../../components/ui/NumberField';
import { Ledger } from '../../components/ui/Panel';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords, type Words } from '../../i18n/useWords';
import { usePrice, useRow } from '../../store/priceHooks';
import { liraText, quantityText } from './figureTexts';
import { ItemField, limitText, quantityField } from './ItemFields';
import { ToolBand } from './ToolBand';

function bandTexts(
  words: Words,
  row: BoardRow,
  { from, amount }: ConverterEntry,
  result: Conversion | undefined,
): Record<'label' | 'figure' | 'note', string> {
  const { t, format, language } = words;
  const inLira = { label: t('tools.converter.inLira'), figure: liraText(words, result?.lira) };
  if (!result || amount === null) return { ...inLira, note: t('tools.converter.either') };

  const [item, quantity] = [rowName(row, language), quantityText(words, row, result.qty)];
  if (from === 'quantity') return { ...inLira, note: t('tools.converter.atSell', { item, quantity }) };
  return {
    label: t('tools.converter.buys', { lira: format.money(amount) }),
    figure: quantity,
    note: t('tools.converter.leaving', { item, lira: format.money(result.remainder) }),
  };
}

export type TypedEntry = ConverterEntry & Pick<NumberFieldProps, 'unread'>;

interface ConverterProps {
  entry: TypedEntry;
  onChange(entry: TypedEntry): void;
}

/** Two linked fields: the one typed last leads, and the other follows the sell price. */
export function Converter({ entry, onChange }: ConverterProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { itemId } = entry;
  const row = useRow(itemId);
  const sell = usePrice(itemId)?.sell;
  const { result, problem } = convert(entry, row, sell);
  const { note, ...figure } = bandTexts(words, row, entry, result);

  const linked = (
    from: ConverterEntry['from'],
    derived: number | undefined,
  ): Omit<NumberFieldProps, 'label' | 'places'> => ({
    ...(entry.from === from
      ? { value: entry.amount, unread: entry.unread, error: limitText(words, problem) }
      : { value: derived ?? null }),
    onChange: (amount, unread) => onChange({ itemId, from, amount, unread }),
    grouped: true,
    selectTextOnFocus: true,
  });

  return (
    <Screen
      title={t('common.tabs.Tools')}
      band={
        <ToolBand tool="converter" {...figure}>
          <Txt tone="secondary">{sell === undefined ? t('tools.noPrice') : note}</Txt>
        </ToolBand>
      }
    >
      <FreshnessBanner />
      <Column gap="xs">
        <ItemField value={itemId} onChange={(next) => onChange({ ...entry, itemId: next })} />
        <Row gap="gutter" align="flex-start">
          <Column grow>
            <NumberField {...quantityField(words, row)} {...linked('quantity', result?.qty)} />
          </Column>
          <Column grow>
            <NumberField
              label={t('tools.converter.lira')}
              places={LIRA_PLACES}
              suffix="₺"
              {...linked('lira', result?.lira)}
            />
          </Column>
        </Row>
      </Column>
      {sell !== undefined && (
        <Ledger>
          <ValueRow
            label={t('tools.converter.unitPrice')}
            note={quantityText(words, row, 1)}
            value={format.price(sell, itemId)}
          />
          {result && (
            <ValueRow
              total
              label={t('common.total')}
              note={t('common.sideMeanings.sell')}
              value={format.money(result.lira)}
            />
          )}
          {result && entry.from === 'lira' && (
            <ValueRow label={t('tools.converter.remainder')} value={format.money(result.remainder)} />
          )}
        </Ledger>
      )}
      <PriceNotice />
    </Screen>
  );
}
