import { useMemo, useState, type ReactElement } from 'react';
import { staffProductsApi } from '../../api/staffProducts';
import { ListScreen } from '../../components/ListScreen';
import { Loaded } from '../../components/Loaded';
import { SearchBox } from '../../components/product/SearchBox';
import { Empty } from '../../components/ui/Empty';
import { IconButton } from '../../components/ui/IconButton';
import { LedgerBones } from '../../components/ui/Skeleton';
import { Txt } from '../../components/ui/Txt';
import { useSettled } from '../../components/useSettled';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { useLayout } from '../../theme/layout';
import { StaffProductCard } from './StaffProductCard';

const TYPING_PAUSE_MS = 250;

export function StaffProductsScreen({ navigation }: RouteProps<'StaffProducts'>): ReactElement {
  const { t, format } = useWords();
  const { wide } = useLayout();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const query = staffProductsApi.useStaffProductsInfiniteQuery(search);
  const pages = query.currentData?.pages;
  // A product added between two pages pushes one of the first onto the second.
  const products = useMemo(
    () => [...new Map(pages?.flatMap((page) => page.items).map((product) => [product.id, product])).values()],
    [pages],
  );

  const add = { label: t('productEdit.newTitle'), onPress: () => navigation.navigate('ProductEdit') };
  const empty = search ? (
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
      actions={<IconButton icon="add" {...add} />}
      band={<SearchBox text={typed} onChange={setTyped} />}
      before={
        products.length > 0 && (
          <Txt variant="eyebrow" tone="link">
            {t('productEdit.list.total', { total: format.number(pages?.[0]?.total ?? 0) })}
          </Txt>
        )
      }
      items={products}
      keyOf={(product) => product.id}
      renderItem={(product) => (
        <StaffProductCard
          product={product}
          onPress={() => navigation.navigate('ProductEdit', { productId: product.id })}
        />
      )}
      after={
        <Loaded query={query}>
          {() => (products.length === 0 ? empty : query.hasNextPage && <LedgerBones rows={1} />)}
        </Loaded>
      }
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
    />
  );
}
