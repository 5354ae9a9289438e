import { CATEGORIES, hasSizes } from '@gold-shop/core/catalogue/catalogue';
import type { ReactElement } from 'react';
import { productsApi, type CatalogueFilter } from '../../api/products';
import { mmText } from '../../components/product/productWords';
import { useMySize } from '../../components/product/useMySize';
import { ChipRail } from '../../components/ui/ChipRail';
import type { ChoiceProps } from '../../components/ui/Choices';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';

export type ChipFilter = Omit<CatalogueFilter, 'q'>;

function SizeFilter({
  value,
  onChange,
}: Pick<ChoiceProps<number | undefined>, 'value' | 'onChange'>): ReactElement {
  const words = useWords();
  const { t } = words;
  const mySizeMm = useMySize();
  const { data: inStock = [] } = productsApi.useDiametersInStockQuery();
  // The customer's own size comes first, and the chosen one keeps its chip after its last piece is sold.
  const diameters = [...new Set([mySizeMm, ...inStock, value].flatMap((mm) => mm ?? []))];
  const options = diameters.map((mm) => {
    const size = mmText(words, mm);
    return { value: mm, label: mm === mySizeMm ? t('catalogue.sizes.mineIs', { size }) : size };
  });

  return (
    <Column gap="xs">
      <Txt variant="eyebrow" tone="link" aria-hidden>
        {t('catalogue.sizeInStock')}
      </Txt>
      <ChipRail
        label={t('catalogue.sizeInStock')}
        options={[{ value: undefined, label: t('catalogue.allSizes') }, ...options]}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}

interface CatalogueFiltersProps {
  filter: ChipFilter;
  onChange(filter: ChipFilter): void;
}

export function CatalogueFilters({ filter, onChange }: CatalogueFiltersProps): ReactElement {
  const { t } = useWords();
  const categories = CATEGORIES.map((value) => ({ value, label: t(`catalogue.categories.${value}`) }));
  return (
    <Column gap="md">
      <ChipRail
        label={t('catalogue.category')}
        options={[{ value: undefined, label: t('catalogue.all') }, ...categories]}
        value={filter.category}
        onChange={(category) => onChange({ category })}
      />
      {hasSizes(filter.category) && (
        <SizeFilter value={filter.size} onChange={(size) => onChange({ ...filter, size })} />
      )}
    </Column>
  );
}
