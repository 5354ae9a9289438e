import { STAFF_FILTERS, type StaffFilter } from '@gold-shop/core/catalogue/catalogue';
import type { StaffProduct } from '@gold-shop/core/catalogue/schemas';
import { useState, type ReactElement } from 'react';
import { staffProductsApi } from '../../api/staffProducts';
import { ListScreen } from '../../components/ListScreen';
import { FailureBanner, Loaded } from '../../components/Loaded';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { SearchBox } from '../../components/product/SearchBox';
import { useProductPages } from '../../components/product/useProductPages';
import { useStockRefresh } from '../../components/product/useStockRefresh';
import { ChipRail } from '../../components/ui/ChipRail';
import { Empty } from '../../components/ui/Empty';
import { IconButton } from '../../components/ui/IconButton';
import { LedgerBones } from '../../components/ui/Skeleton';
import { Txt } from '../../components/ui/Txt';
import { useSettled } from '../../components/useSettled';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { useLayout } from '../../theme/layout';
import { CounterSaleSheet } from './CounterSaleSheet';
import { StaffProductCard } from './StaffProductCard';

const TYPING_PAUSE_MS = 250;

export function StaffProductsScreen({ navigation, route }: RouteProps<'StaffProducts'>): ReactElement {
  const { t, format } = useWords();
  const { wide } = useLayout();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const only = STAFF_FILTERS.find((filter) => filter === route.params?.only);
  const query = staffProductsApi.useStaffProductsInfiniteQuery({ q: search, only });
  useStockRefresh(query, { onlyIfChanged: true });
  const pages = query.currentData?.pages;
  const products = useProductPages(pages) ?? [];
  const [selling, setSelling] = useState<StaffProduct>();
  // A failed refresh is told above the cards, and a failed next page below them.
  const failsAbove = products.length > 0 && query.isError && !query.isFetchNextPageError;

  const add = { label: t('productEdit.newTitle'), onPress: () => navigation.navigate('ProductEdit') };
  const empty =
    search || only ? (
      <Empty icon="search-outline" message={t('productEdit.list.noMatch')} />
    ) : (
      <Empty icon="diamond-outline" message={t('productEdit.list.empty')} action={add} />
    );

  return (
    <ListScreen
      title={t('productEdit.list.title')}
      eyebrow={t('common.staff')}
      measure={wide ? 'wide' : 'narrow'}
      columns={wide ? 2 : 1}
      actions={
        <>
          <IconButton
            icon="grid-outline"
            label={t('files.products.title')}
            onPress={() => navigation.navigate('ProductSheet')}
          />
          <IconButton icon="add" {...add} />
        </>
      }
      band={<SearchBox text={typed} onChange={setTyped} />}
      before={
        <>
          <ChipRail<StaffFilter | undefined>
            label={t('productEdit.list.filter')}
            options={[
              { value: undefined, label: t('catalogue.all') },
              ...STAFF_FILTERS.map((value) => ({ value, label: t(`productEdit.list.filters.${value}`) })),
            ]}
            value={only}
            onChange={(filter) => navigation.setParams({ only: filter })}
          />
          {failsAbove && <FailureBanner error={query.error} onRetry={query.refetch} />}
          {products.length > 0 && (
            <Txt variant="eyebrow" tone="link">
              {t('catalogue.total', { total: format.number(pages?.[0]?.total ?? 0) })}
            </Txt>
          )}
          {selling && (
            <CounterSaleSheet
              product={products.find(({ id }) => id === selling.id) ?? selling}
              onClose={() => setSelling(undefined)}
            />
          )}
        </>
      }
      items={products}
      keyOf={(product) => product.id}
      renderItem={(product) => <StaffProductCard product={product} onSell={setSelling} />}
      after={
        <>
          {!failsAbove && (
            <Loaded query={query}>
              {() => (products.length === 0 ? empty : query.hasNextPage && <LedgerBones rows={1} />)}
            </Loaded>
          )}
          <PriceNotice />
        </>
      }
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
    />
  );
}
