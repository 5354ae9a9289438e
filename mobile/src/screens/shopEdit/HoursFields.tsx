import { closesNextDay, WEEKDAYS, type Weekday } from '@gold-shop/core/shop/openingHours';
import { openingDaySchema } from '@gold-shop/core/shop/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormText } from '../../components/form/FormFields';
import { SwitchRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import type { ShopForm } from './shopValues';

const USUAL_HOURS = { open: '09:00', close: '19:00' };

function DayFields({ form, weekday }: { form: ShopForm; weekday: Weekday }): ReactElement {
  const { t } = useWords();
  const { control } = form;
  const path = `hours.${weekday}` as const;
  const { isOpen, ...typed } = useWatch({ control, name: path });
  const times = openingDaySchema.safeParse(typed).data;
  const dayName = t(`common.weekdays.${weekday}`);

  const setOpen = (next: boolean): void => {
    // A day without times starts from those of the nearest open day before it.
    const hours = form.getValues('hours');
    const earlier = WEEKDAYS.slice(0, WEEKDAYS.indexOf(weekday) + 1).map((other) => hours[other]);
    const { open, close } = earlier.reverse().find((day) => day.open || day.close) ?? USUAL_HOURS;
    form.clearErrors(path);
    form.setValue(path, { isOpen: next, open, close }, { shouldDirty: true });
  };

  return (
    <Column>
      <SwitchRow
        label={dayName}
        note={isOpen ? undefined : t('shop.closed')}
        value={isOpen}
        onChange={setOpen}
      />
      {isOpen && (
        <Row gap="gutter" align="flex-start" style={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs }}>
          {(['open', 'close'] as const).map((end) => (
            <Column key={end} grow>
              <FormText
                control={control}
                name={`${path}.${end}`}
                label={t(`shop.edit.times.${end}`)}
                spokenLabel={`${t(`shop.edit.times.${end}`)}: ${dayName}`}
                hint={end === 'close' && times && closesNextDay(times) ? t('shop.edit.nextDay') : undefined}
                keyboardType="numeric"
                selectTextOnFocus
              />
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}

export function HoursFields({ form }: { form: ShopForm }): ReactElement {
  const { t } = useWords();
  return (
    <Section eyebrow={t('shop.istanbulTime')} title={t('shop.fields.hours')}>
      <Ledger>
        {WEEKDAYS.map((weekday) => (
          <DayFields key={weekday} form={form} weekday={weekday} />
        ))}
      </Ledger>
    </Section>
  );
}
