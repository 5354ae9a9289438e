import type { Product } from '@gold-shop/core/catalogue/schemas';
import { wantedSize, type SizeFilter } from '@gold-shop/core/catalogue/sizes';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ListScreen } from '../../components/ListScreen';
import { FailureBanner } from '../../components/Loaded';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { RefreshFailure } from '../../components/product/RefreshFailure';
import type { FrameProps } from '../../components/ScreenFrame';
import { Button } from '../../components/ui/Button';
import { Panel } from '../../components/ui/Panel';
import { Bone } from '../../components/ui/Skeleton';
import { Column, Row } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { useAppDispatch } from '../../store/hooks';
import { refreshPrices } from '../../store/prices';
import { useLayout } from '../../theme/layout';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { ProductCard } from './ProductCard';

const CARD_WIDTH = { least: 130, roomy: 215 };

/** Two on a phone and up to five on a tablet; one where large text leaves no room for two. */
function useColumns(): number {
  const room = useLayout('wide').contentWidth / Math.max(1, useWindowDimensions().fontScale);
  return room < 2 * CARD_WIDTH.least ? 1 : Math.max(2, Math.floor(room / CARD_WIDTH.roomy));
}

function CardBones({ rows, columns }: { rows: number; columns: number }): ReactElement {
  const { sunken } = usePalette();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={useWords().t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap="md">
          {Array.from({ length: columns }, (_, column) => (
            <Panel key={column} flush style={{ flex: 1 }}>
              <View style={{ width: '100%', aspectRatio: 1, backgroundColor: sunken }} />
              <Column gap="sm" style={{ padding: SPACE.md }}>
                <Bone width="85%" />
                <Bone width="60%" height={10} />
                <Bone width="50%" height={18} />
              </Column>
            </Panel>
          ))}
        </Row>
      ))}
    </Column>
  );
}

interface ProductGridProps extends FrameProps {
  query: { error?: unknown; isFetching: boolean; isFetchNextPageError?: boolean; refetch(): unknown };
  /** Undefined until the first answer. */
  products: readonly Product[] | undefined;
  sizeFilter?: SizeFilter;
  filters?: ReactNode;
  empty: ReactNode;
  /** Set while there are further pages. */
  loadMore?(): unknown;
}

/** A screen of product cards, with its loading, empty and failed states. */
export function ProductGrid({
  query,
  products,
  sizeFilter = {},
  filters,
  empty,
  loadMore,
  ...frame
}: ProductGridProps): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const columns = useColumns();
  const error = query.isFetching ? undefined : query.error;
  const hasProducts = Boolean(products?.length);
  // A failed refresh is told above the cards, and a failed next page below them.
  const failsAbove = hasProducts && !query.isFetchNextPageError;

  return (
    <ListScreen
      {...frame}
      measure="wide"
      columns={columns}
      items={products ?? []}
      keyOf={(product) => product.id}
      renderItem={(product) => <ProductCard product={product} size={wantedSize(product.sizes, sizeFilter)} />}
      onRefresh={() => Promise.all([query.refetch(), dispatch(refreshPrices())])}
      onEndReached={query.isFetching || error ? undefined : () => void loadMore?.()}
      before={
        <>
          {filters}
          {hasProducts && <FreshnessBanner />}
          {failsAbove && <RefreshFailure query={query} />}
        </>
      }
      after={
        <>
          {!failsAbove && <FailureBanner error={error} onRetry={loadMore ?? query.refetch} />}
          {!products && !error && <CardBones rows={2} columns={columns} />}
          {products?.length === 0 && empty}
          {loadMore && failsAbove && (
            <Button
              small
              kind="outline"
              label={t('catalogue.showMore')}
              busy={query.isFetching}
              onPress={() => void loadMore()}
            />
          )}
          <PriceNotice />
        </>
      }
    />
  );
}
