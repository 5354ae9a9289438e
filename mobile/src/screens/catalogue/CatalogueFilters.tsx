import { CATEGORIES, hasSizes } from '@gold-shop/core/catalogue/catalogue';
import type { ReactElement } from 'react';
import { productsApi, type CatalogueFilter } from '../../api/products';
import { mmText } from '../../components/product/productWords';
import { useLeastSize, useMySize } from '../../components/product/useMySize';
import { useStockRefresh } from '../../components/product/useStockRefresh';
import { ChipRail } from '../../components/ui/ChipRail';
import type { Option } from '../../components/ui/Choices';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';

export type ChipFilter = Omit<CatalogueFilter, 'q' | 'sort'>;

type SizeChoice = number | 'mine' | undefined;

interface CatalogueFiltersProps {
  filter: ChipFilter;
  onChange(filter: ChipFilter): void;
}

function SizeChips({ filter: { category, size, fits }, onChange }: CatalogueFiltersProps): ReactElement {
  const words = useWords();
  const { t } = words;
  // A chosen chip stays after its last piece is sold, or the saved size is cleared.
  const leastMm = useLeastSize() ?? fits;
  const mySizeMm = useMySize() ?? fits;
  const query = productsApi.useDiametersInStockQuery();
  useStockRefresh(query, { onlyIfChanged: true });
  const diameters = new Set([...(query.data ?? []), ...(size ? [size] : [])]);
  const options: Option<SizeChoice>[] = [
    { value: undefined, label: t('catalogue.allSizes') },
    ...(mySizeMm
      ? [{ value: 'mine' as const, label: t('catalogue.sizes.mineIs', { size: mmText(words, mySizeMm) }) }]
      : []),
    ...[...diameters].map((mm) => ({ value: mm, label: mmText(words, mm) })),
  ];

  return (
    <Column gap="xs">
      <Txt variant="eyebrow" tone="link" aria-hidden>
        {t('catalogue.sizeInStock')}
      </Txt>
      <ChipRail<SizeChoice>
        label={t('catalogue.sizeInStock')}
        options={options}
        value={fits ? 'mine' : size}
        onChange={(choice) =>
          onChange(choice === 'mine' ? { category, fits: leastMm } : { category, size: choice })
        }
      />
    </Column>
  );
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
      {hasSizes(filter.category) && <SizeChips filter={filter} onChange={onChange} />}
    </Column>
  );
}
