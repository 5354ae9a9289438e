import type { Product, ProductPage } from '@gold-shop/core/catalogue/schemas';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { productsApi, type CatalogueFilter } from '../../api/products';
import { CartButton } from '../../components/CartButton';
import { NoticeButton } from '../../components/notice/NoticeButton';
import { mmText } from '../../components/product/productWords';
import { SearchBox } from '../../components/product/SearchBox';
import { Empty } from '../../components/ui/Empty';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Stack';
import { useSettled } from '../../components/useSettled';
import { useWords } from '../../i18n/useWords';
import { useSignInFirst } from '../../session/useSignInFirst';
import { CatalogueFilters, type ChipFilter } from './CatalogueFilters';
import { ProductGrid } from './ProductGrid';

const SEARCH_PAUSE_MS = 250;

/** A product added between two requests pushes the end of one page onto the next. */
function withoutRepeats(pages: readonly ProductPage[]): Product[] {
  return [...new Map(pages.flatMap((page) => page.items).map((product) => [product.id, product])).values()];
}

function NothingFound({ filter, onShowAll }: { filter: CatalogueFilter; onShowAll(): void }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { category, size, q } = filter;
  if (!category && !q) return <Empty icon="diamond-outline" message={t('catalogue.noProducts')} />;
  return (
    <Empty
      icon="search-outline"
      message={size && !q ? t('catalogue.noneInSize', { size: mmText(words, size) }) : t('catalogue.noMatch')}
      action={{ label: t('catalogue.showAll'), onPress: onShowAll }}
    />
  );
}

export function CatalogueScreen(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const [chips, setChips] = useState<ChipFilter>({});
  const [search, setSearch] = useState('');
  const q = useSettled(search.replace(/\s+/g, ' ').trim(), SEARCH_PAUSE_MS) || undefined;
  const query = productsApi.useCatalogueInfiniteQuery({ ...chips, q });
  const pages = query.currentData?.pages;
  const products = useMemo(() => pages && withoutRepeats(pages), [pages]);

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
      band={
        <Row>
          <Column grow>
            <SearchBox text={search} onChange={setSearch} />
          </Column>
          <NoticeButton />
        </Row>
      }
      query={query}
      products={products}
      sizeMm={chips.size}
      filters={<CatalogueFilters filter={chips} onChange={setChips} />}
      empty={<NothingFound filter={{ ...chips, q }} onShowAll={showAll} />}
      loadMore={products && query.hasNextPage ? query.fetchNextPage : undefined}
    />
  );
}
