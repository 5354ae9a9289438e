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
  const productId = route.params?.productId;
  const query = staffProductsApi.useStaffProductQuery(productId || skipToken);
  if (!productId || query.currentData) return <ProductEditor key={productId} product={query.currentData} />;
  return (
    <Screen title={t('productEdit.editTitle')} eyebrow={t('common.staff')} measure={measure}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
