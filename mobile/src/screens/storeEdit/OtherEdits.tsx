import type { Weekday } from '@gold-shop/core/openingHours';
import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Marks';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords, type Words } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import type { StorePart } from './storeValues';
import type { OtherEdit } from './useStoreForm';

const isDay = (part: StorePart): part is `hours.${Weekday}` => part.startsWith('hours.');

function partName({ t }: Words, part: StorePart): string {
  return isDay(part)
    ? t(`common.weekdays.${part.replace('hours.', '') as Weekday}`)
    : t(`store.fields.${part}`);
}

function valueText({ t }: Words, value: OtherEdit['value']): string {
  if (typeof value === 'string') return value;
  if (Array.isArray(value)) return value.join(', ');
  return value.isOpen ? t('store.span', { ...value }) : t('store.closed');
}

export function OtherEdits({ edits }: { edits: OtherEdit[] }): ReactNode {
  const words = useWords();
  const { t } = words;
  if (edits.length === 0) return null;
  return (
    <Banner mood="caution" title={t('store.edit.changed')} message={t('store.edit.kept')}>
      {edits.map(({ part, value, clashes }) => (
        <Column key={part} style={{ marginTop: SPACE.sm, alignSelf: 'stretch' }}>
          <Txt variant="label">{partName(words, part)}</Txt>
          <Txt numberOfLines={6}>{valueText(words, value) || t('store.edit.cleared')}</Txt>
          {clashes && (
            <Txt variant="note" tone="caution">
              {t('store.edit.replaces')}
            </Txt>
          )}
        </Column>
      ))}
    </Banner>
  );
}
