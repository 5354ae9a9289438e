import type { Sort } from '@gold-shop/core/catalogue/catalogue';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { productsApi, type CatalogueFilter } from '../../api/products';
import { CartButton } from '../../components/CartButton';
import { OpenOrders } from '../../components/order/OpenOrders';
import { mmText } from '../../components/product/productWords';
import { SearchBox } from '../../components/product/SearchBox';
import { useLeastSize } from '../../components/product/useMySize';
import { useProductPages } from '../../components/product/useProductPages';
import { useStockRefresh } from '../../components/product/useStockRefresh';
import { Empty } from '../../components/ui/Empty';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useSettled } from '../../components/useSettled';
import { useWords } from '../../i18n/useWords';
import { useSignInFirst } from '../../session/useSignInFirst';
import { SPACE } from '../../theme/metrics';
import { CatalogueFilters, type ChipFilter } from './CatalogueFilters';
import { FavouritesFailure } from './Heart';
import { ProductGrid } from './ProductGrid';
import { SortChoice } from './SortChoice';

const SEARCH_PAUSE_MS = 250;

function NothingFound({ filter, onShowAll }: { filter: CatalogueFilter; onShowAll(): void }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { category, size, fits, q } = filter;
  const noneInSize = fits
    ? t('catalogue.noneFits')
    : size && t('catalogue.noneInSize', { size: mmText(words, size) });
  if (!category && !q) return <Empty icon="diamond-outline" message={t('catalogue.noProducts')} />;
  return (
    <Empty
      icon="search-outline"
      message={(!q && noneInSize) || t('catalogue.noMatch')}
      action={{ label: t('catalogue.showAll'), onPress: onShowAll }}
    />
  );
}

export function CatalogueScreen(): ReactElement {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const [chips, setChips] = useState<ChipFilter>({});
  const [search, setSearch] = useState('');
  const q = useSettled(search.replace(/\s+/g, ' ').trim(), SEARCH_PAUSE_MS) || undefined;
  const [sort, setSort] = useState<Sort>('newest');
  const leastMm = useLeastSize();
  // The "my size" chip follows a size that is measured again.
  const filter = { ...chips, fits: chips.fits && (leastMm ?? chips.fits), q, sort };
  const query = productsApi.useCatalogueInfiniteQuery(filter);
  useStockRefresh(query, { onlyIfChanged: true });
  const products = useProductPages(query.currentData?.pages);
  const total = query.currentData?.pages[0]?.total;

  const showAll = (): void => {
    setChips({});
    setSearch('');
  };

  return (
    <ProductGrid
      eyebrow={t('catalogue.eyebrow')}
      title={t('common.tabs.Catalogue')}
      actions={
        <>
          <IconButton
            icon="heart-outline"
            label={t('catalogue.favourites.title')}
            onPress={() => signInFirst(() => navigation.navigate('Favourites'))}
          />
          <CartButton />
        </>
      }
      band={<SearchBox text={search} onChange={setSearch} />}
      query={query}
      products={products}
      sizeFilter={filter}
      filters={
        <>
          <OpenOrders />
          <Column gap="xs" style={{ marginBottom: -SPACE.md }}>
            <CatalogueFilters filter={chips} onChange={setChips} />
            {total !== 0 && (
              <Row wrap justify="space-between">
                <Txt variant="note" tone="secondary">
                  {total && t('catalogue.total', { total: format.number(total) })}
                </Txt>
                <SortChoice value={sort} onChange={setSort} />
              </Row>
            )}
          </Column>
          {!query.error && <FavouritesFailure />}
        </>
      }
      empty={<NothingFound filter={filter} onShowAll={showAll} />}
      loadMore={products && query.hasNextPage ? query.fetchNextPage : undefined}
    />
  );
}
