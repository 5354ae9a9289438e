import { addDays, istanbulDay } from '@gold-shop/core/common/istanbul';
import { closedSpans } from '@gold-shop/core/shop/openingHours';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useServerClock } from '../../api/serverClock';
import { fieldErrorText } from '../../components/form/useSchemaForm';
import { spanText } from '../../components/shop/spanText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Sheet } from '../../components/ui/Sheet';
import { Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { DayPicker } from './DayPicker';
import type { ShopForm } from './shopValues';

export function ClosedDaysFields({ form: { control } }: { form: ShopForm }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { field, fieldState } = useController({ control, name: 'closedDays' });
  const { value: days, onChange } = field;
  const today = useServerClock(istanbulDay);
  const [picking, setPicking] = useState(false);
  const spans = closedSpans(days, today);

  // Past days are dropped, but for yesterday, whose hours could run into today.
  const setDays = (next: string[]): void => onChange(next.filter((day) => day >= addDays(today, -1)).sort());
  const toggle = (day: string): void =>
    setDays(days.includes(day) ? days.filter((other) => other !== day) : [...days, day]);
  const close = (): void => setPicking(false);

  return (
    <Section title={t('shop.fields.closedDays')}>
      <Txt tone="secondary">{t('shop.edit.closedDaysUse')}</Txt>
      {spans.length > 0 && (
        <Ledger>
          {spans.map((span) => (
            <Row
              key={span.from}
              style={{ paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingVertical: SPACE.xs }}
            >
              <Txt variant="value" style={{ flex: 1 }}>
                {spanText(words, span)}
              </Txt>
              <IconButton
                bare
                icon="trash-outline"
                tone="secondary"
                label={`${t('common.remove')}: ${spanText(words, span)}`}
                onPress={() => setDays(days.filter((day) => day < span.from || day > span.to))}
              />
            </Row>
          ))}
        </Ledger>
      )}
      {fieldState.error && <Txt tone="down">{fieldErrorText(words, fieldState.error)}</Txt>}
      <Button
        small
        kind="outline"
        icon="calendar-outline"
        label={t('shop.edit.pickDays')}
        onPress={() => setPicking(true)}
        style={{ alignSelf: 'flex-start' }}
      />
      {picking && (
        <Sheet
          title={t('shop.fields.closedDays')}
          onClose={close}
          actions={<Button label={t('shop.edit.daysPicked')} onPress={close} />}
        >
          <DayPicker today={today} chosen={days} onToggle={toggle} />
        </Sheet>
      )}
    </Section>
  );
}
