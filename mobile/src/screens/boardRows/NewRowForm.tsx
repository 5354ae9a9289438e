import { rowName, rowOf } from '@gold-shop/core/prices/items';
import type { MarginField } from '@gold-shop/core/prices/margins';
import {
  newRowSchema,
  OWN_ROW_GROUPS,
  ROW_PRESETS,
  UNIT_GRAMS_PLACES,
  type NewRow,
  type RowPreset,
} from '@gold-shop/core/prices/ownRows';
import type { Pricing } from '@gold-shop/core/prices/publishSchemas';
import { referenceValuesOf } from '@gold-shop/core/prices/references';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { pricingApi } from '../../api/pricing';
import { FormNumber } from '../../components/form/FormFields';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { fieldErrorText, showRefusedFields, useSchemaForm } from '../../components/form/useSchemaForm';
import { FailureBanner } from '../../components/Loaded';
import { typedMargin, type Typed } from '../../components/pricing/marginDraft';
import { MarginFields } from '../../components/pricing/MarginFields';
import { usePrompts } from '../../components/Prompts';
import { Screen } from '../../components/Screen';
import type { FrameProps } from '../../components/ScreenFrame';
import { Button } from '../../components/ui/Button';
import { Chips, Segments } from '../../components/ui/Choices';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Section } from '../../components/ui/Section';
import { Column, Row } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { RowNameFields, type RowNames } from './RowNameFields';

type Values = RowNames & Pick<NewRow, 'group'> & Typed<'unitGrams' | 'purityMilli' | MarginField>;

const BLANK: Values = {
  name: '',
  nameEn: '',
  group: 'coin',
  unitGrams: null,
  purityMilli: null,
  buyPct: null,
  sellPct: null,
};

function toNewRow({ name, nameEn, group, unitGrams, purityMilli, ...margin }: Values): unknown {
  return { name, nameEn, group, unitGrams, purityMilli, ...typedMargin(undefined, margin) };
}

export function NewRowForm({ frame, pricing }: { frame: FrameProps; pricing: Pricing }): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const { toast } = usePrompts();
  const form = useSchemaForm(newRowSchema, BLANK, toNewRow);
  const { control, formState } = form;
  const values = useWatch({ control });
  const { group = BLANK.group, unitGrams, purityMilli } = values;
  const leave = useLeaveGuard(formState.isDirty);
  const [addRow, saving] = pricingApi.useAddRowMutation();

  const presets = ROW_PRESETS.filter(({ name }) => !pricing.rows.some((row) => row.name === name));
  const fillFrom = ({ marginsOf, ...facts }: RowPreset): void =>
    form.reset({ ...facts, ...pricing.margins[marginsOf] }, { keepDefaultValues: true });
  const asTyping = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  const save = form.handleSubmit(async (entry) => {
    const { data: row, error } = await addRow(entry);
    if (!row) return showRefusedFields(form, error);
    toast(t('publish.rows.added', { name: rowName(row, language) }));
    leave();
  });

  return (
    <Screen
      {...frame}
      footer={
        <PinnedBar note={saving.error ? <FailureBanner error={saving.error} /> : t('publish.rows.permanent')}>
          <Button label={t('publish.rows.addToBoard')} busy={formState.isSubmitting} onPress={save} />
        </PinnedBar>
      }
    >
      {presets.length > 0 && (
        <Section eyebrow={t('publish.rows.presets')}>
          <Chips
            label={t('publish.rows.presets')}
            options={presets.map((preset) => ({ value: preset.name, label: rowName(preset, language) }))}
            value={values.name}
            onChange={(chosen) => presets.filter(({ name }) => name === chosen).forEach(fillFrom)}
          />
        </Section>
      )}
      <Section eyebrow={t('publish.rows.row')}>
        <Column gap="lg">
          {' '}
          <Segments
            label={t('publish.rows.group')}
            options={OWN_ROW_GROUPS.map((value) => ({ value, label: t(`common.groups.${value}`) }))}
            value={group}
            onChange={(value) => form.setValue('group', value, asTyping)}
          />
          <RowNameFields control={control} />
          <Row gap="lg" align="flex-start">
            <Column grow>
              <FormNumber
                control={control}
                name="unitGrams"
                label={t('publish.rows.unitGrams')}
                hint={t(`publish.rows.unitGramsHint.${group}`)}
                places={UNIT_GRAMS_PLACES}
                suffix={t('publish.rows.gramsUnit')}
              />
            </Column>
            <Column grow>
              <FormNumber
                control={control}
                name="purityMilli"
                label={t('publish.rows.purityMilli')}
                hint={t('publish.rows.purityHint')}
                places={0}
              />
            </Column>
          </Row>
        </Column>
      </Section>
      <Section eyebrow={t('publish.rows.price')}>
        <MarginFields
          row={unitGrams && purityMilli ? { ...rowOf([], 'new'), unitGrams, purityMilli } : undefined}
          references={referenceValuesOf(pricing.references)}
          typed={values}
          onChange={(field, value) => form.setValue(field, value ?? null, asTyping)}
          errorAt={(field) => fieldErrorText(words, formState.errors[field])}
        />
      </Section>
    </Screen>
  );
}
