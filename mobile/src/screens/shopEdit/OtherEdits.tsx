import type { Weekday } from '@gold-shop/core/shop/openingHours';
import type { ReactNode } from 'react';
import { get } from 'react-hook-form';
import type { Conflict } from '../../components/form/useEditConflict';
import { Banner } from '../../components/ui/Marks';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords, type Words } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { changedParts, type DayValues, type ShopPart, type ShopValues } from './shopValues';

const isDay = (part: ShopPart): part is `hours.${Weekday}` => part.startsWith('hours.');

function partName({ t }: Words, part: ShopPart): string {
  return isDay(part)
    ? t(`common.weekdays.${part.replace('hours.', '') as Weekday}`)
    : t(`shop.fields.${part}`);
}

function valueText({ t }: Words, value: string | string[] | DayValues): string {
  if (typeof value === 'string') return value;
  if (Array.isArray(value)) return value.join(', ');
  return value.isOpen ? t('shop.span', { ...value }) : t('shop.closed');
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
          <Txt numberOfLines={6}>
            {valueText(words, get(conflict.current, part)) || t('shop.edit.cleared')}
          </Txt>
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
