import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { staffProductsApi } from '../../api/staffProducts';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useTwoColumns } from '../../components/ui/TwoColumns';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { ProductEditor } from './ProductEditor';

export function ProductEditScreen({ route }: RouteProps<'ProductEdit'>): ReactElement {
  const { t } = useWords();
  const { measure } = useTwoColumns();
  const { productId, copyOf } = route.params ?? {};
  const id = productId || copyOf;
  const query = staffProductsApi.useStaffProductQuery(id || skipToken);
  if (!id) return <ProductEditor />;
  if (query.currentData) {
    return productId ? (
      <ProductEditor key={id} product={query.currentData} />
    ) : (
      <ProductEditor key={`copy of ${id}`} original={query.currentData} />
    );
  }
  return (
    <Screen
      title={t(productId ? 'productEdit.editTitle' : 'productEdit.newTitle')}
      eyebrow={t('common.staff')}
      measure={measure}
    >
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
