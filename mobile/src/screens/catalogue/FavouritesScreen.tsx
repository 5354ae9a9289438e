import type { ReactElement } from 'react';
import { favouritesApi } from '../../api/favourites';
import { CartButton } from '../../components/CartButton';
import { BrowsePrompt } from '../../components/product/BrowsePrompt';
import { useStockRefresh } from '../../components/product/useStockRefresh';
import { useWords } from '../../i18n/useWords';
import { ProductGrid } from './ProductGrid';

export function FavouritesScreen(): ReactElement {
  const { t } = useWords();
  const query = favouritesApi.useFavouritesQuery();
  useStockRefresh(query);
  return (
    <ProductGrid
      eyebrow={t('catalogue.favourites.eyebrow')}
      title={t('catalogue.favourites.title')}
      actions={<CartButton />}
      query={query}
      products={query.currentData}
      empty={<BrowsePrompt icon="heart-outline" message={t('catalogue.favourites.empty')} />}
    />
  );
}
