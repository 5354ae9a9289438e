import type { ReactElement } from 'react';
import type { Conflict } from '../../components/form/useEditConflict';
import { mmText } from '../../components/product/productWords';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords, type Words } from '../../i18n/useWords';
import { useRowNames } from '../../store/priceHooks';
import { SPACE } from '../../theme/metrics';
import type { ProductDraft, TypedNumber } from './productDraft';

/** Each filled field's label, and its value in words. */
function describeDraft(
  words: Words,
  draft: ProductDraft,
  nameOf: (rowId: string) => string,
): Partial<Record<string, string>> {
  const { t, format } = words;
  const figure = (value: TypedNumber): string | undefined =>
    value === null || Number.isNaN(value) ? undefined : format.number(value);
  const figures = (['grams', 'purityMilli', 'laborFeeTry', 'priceItemQty', 'stock'] as const).map((name) => [
    t(`productEdit.fields.${name}`),
    figure(draft[name]),
  ]);
  const sizes = draft.sizes.flatMap(({ innerDiameterMm, stock, grams }) => {
    const size = mmText(words, innerDiameterMm);
    return [
      [t('productEdit.sizes.stockOf', { size }), figure(stock)],
      [t('productEdit.sizes.gramsOf', { size }), figure(grams)],
    ];
  });
  return {
    [t('productEdit.fields.category')]: t(`catalogue.categories.${draft.category}`),
    [t('productEdit.fields.name')]: draft.name,
    [t('productEdit.fields.code')]: draft.code || undefined,
    [t('productEdit.fields.description')]: draft.description || undefined,
    [t('productEdit.fields.priceItemId')]: draft.priceItemId
      ? nameOf(draft.priceItemId)
      : t('productEdit.row.formula'),
    [t('productEdit.fields.visible')]: t(draft.visible ? 'productEdit.shown' : 'productEdit.hidden'),
    [t('productEdit.fields.images')]: figure(draft.images.length),
    ...Object.fromEntries([...figures, ...sizes]),
  };
}

export function ChangedMeanwhile({ conflict }: { conflict: Conflict<ProductDraft> }): ReactElement {
  const words = useWords();
  const { t } = words;
  const nameOf = useRowNames();
  const drafts = [conflict.base, conflict.current, conflict.typed, conflict.merged];
  const described = drafts.map((draft) => describeDraft(words, draft, nameOf));
  const labels = [...new Set(described.flatMap(Object.keys))];

  return (
    <SpokenBanner
      mood="caution"
      title={t('productEdit.changed.title')}
      message={t('productEdit.changed.body')}
    >
      {labels.map((label) => {
        const [was, now, typed, merged] = described.map(
          (values) => values[label] ?? t('productEdit.changed.none'),
        );
        if (was === now) return null;
        return (
          <Column key={label} accessible style={{ marginTop: SPACE.sm, alignSelf: 'stretch' }}>
            <Txt variant="strong">{label}</Txt>
            <Txt>{t('productEdit.changed.values', { was, now })}</Txt>
            {typed !== was && (
              <Txt variant="value" tone="caution">
                {t(`productEdit.changed.${typed === merged ? 'kept' : 'adjusted'}`, { typed, merged })}
              </Txt>
            )}
          </Column>
        );
      })}
    </SpokenBanner>
  );
}
