import { closedSpans, type Weekday } from '@gold-shop/core/shop/openingHours';
import { SELLER_LABELS, type Seller } from '@gold-shop/core/shop/seller';
import type { ReactNode } from 'react';
import { get } from 'react-hook-form';
import type { Conflict } from '../../components/form/useEditConflict';
import { spanText } from '../../components/shop/spanText';
import { Banner } from '../../components/ui/Marks';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords, type Words } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { changedParts, type DayValues, type ShopPart, type ShopValues } from './shopValues';

const isDay = (part: ShopPart): part is `hours.${Weekday}` => part.startsWith('hours.');
const isSellers = (part: ShopPart): part is keyof Seller => part in SELLER_LABELS;

function partName({ t, language }: Words, part: ShopPart): string {
  if (isSellers(part)) return SELLER_LABELS[part][language];
  return isDay(part)
    ? t(`common.weekdays.${part.replace('hours.', '') as Weekday}`)
    : t(`shop.fields.${part}`);
}

function valueText(words: Words, values: ShopValues, part: ShopPart): string {
  const { t, format } = words;
  if (isDay(part)) {
    const { isOpen, ...times }: DayValues = get(values, part);
    return isOpen ? t('shop.span', times) : t('shop.closed');
  }
  if (part === 'closedDays')
    return closedSpans(values.closedDays)
      .map((span) => spanText(words, span))
      .join('; ');
  if (part === 'sellOnlyWhenOpen') return t(values.sellOnlyWhenOpen ? 'shop.edit.on' : 'shop.edit.off');
  if (part === 'dailyLimitTry') return format.lira(values.dailyLimitTry);
  return part === 'phones' ? values.phones.join(', ') : values[part];
}

export function OtherEdits({ conflict }: { conflict: Conflict<ShopValues> }): ReactNode {
  const words = useWords();
  const { t } = words;
  const changed = changedParts(conflict.base, conflict.current);
  const overwritten = changedParts(conflict.current, conflict.merged);
  if (changed.length === 0) return null;
  return (
    <Banner mood="caution" title={t('shop.edit.changed')} message={t('shop.edit.kept')}>
      {changed.map((part) => (
        <Column key={part} style={{ marginTop: SPACE.sm, alignSelf: 'stretch' }}>
          <Txt variant="label">{partName(words, part)}</Txt>
          <Txt numberOfLines={6}>{valueText(words, conflict.current, part) || t('shop.edit.cleared')}</Txt>
          {overwritten.includes(part) && (
            <Txt variant="note" tone="caution">
              {t('shop.edit.replaces')}
            </Txt>
          )}
        </Column>
      ))}
    </Banner>
  );
}
