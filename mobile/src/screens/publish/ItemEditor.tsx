import { pricePlaces, rowOf, SIDES, type ItemId } from '@gold-shop/core/prices/items';
import { referenceValuesOf } from '@gold-shop/core/prices/references';
import type { ReactElement } from 'react';
import { FollowingField } from '../../components/pricing/FollowingField';
import { MarginFields } from '../../components/pricing/MarginFields';
import { Button } from '../../components/ui/Button';
import { Rule } from '../../components/ui/Panel';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useRowNames } from '../../store/priceHooks';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { ROW_PADDING } from './PreviewRow';
import type { PublishForm } from './usePublishForm';

/** One item's margins and manual price, under its row of the preview. */
export function ItemEditor({ id, form }: { id: ItemId; form: PublishForm }): ReactElement {
  const { t } = useWords();
  const nameOf = useRowNames();
  const { margin, override } = form.draft.items[id] ?? {};
  const plannedOverride = form.plan.pricing.overrides[id];
  const labelled = (label: string): { label: string; spokenLabel: string } => ({
    label,
    spokenLabel: `${label}, ${nameOf(id)}`,
  });

  return (
    <Column gap="xs" style={{ padding: ROW_PADDING, backgroundColor: usePalette().linkWash }}>
      <MarginFields
        row={rowOf(form.pricing.rows, id)}
        spokenName={nameOf(id)}
        references={referenceValuesOf(form.plan.pricing.references)}
        held={form.pricing.margins[id]}
        typed={margin ?? {}}
        onChange={(field, value) => form.editItem(id, { margin: { ...margin, [field]: value } })}
        errorAt={(field) => form.errorAt(`margins.${id}.${field}`)}
      />
      <Rule />
      <Column gap="xs" style={{ paddingVertical: SPACE.sm }}>
        <Txt variant="eyebrow" tone="secondary">
          {t('publish.item.manual')}
        </Txt>
        <Txt variant="note" tone="secondary">
          {t('publish.item.help')}
        </Txt>
      </Column>
      <Row gap="lg" align="flex-start">
        {SIDES.map((side) => (
          <FollowingField
            key={side}
            {...labelled(t(`publish.item.override.${side}`))}
            places={pricePlaces(id)}
            suffix="₺"
            typed={override?.[side]}
            follows={plannedOverride?.[side]}
            onChange={(value) => form.editItem(id, { override: { ...override, [side]: value } })}
            error={form.errorAt(`overrides.${id}.${side}`)}
          />
        ))}
      </Row>
      {(margin ?? override) && (
        <Button
          kind="link"
          icon="arrow-undo-outline"
          {...labelled(t('publish.undo'))}
          onPress={() => form.editItem(id, { margin: undefined, override: undefined })}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Column>
  );
}
