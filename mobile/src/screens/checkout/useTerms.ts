import { NO_TERMS } from '@gold-shop/core/orders/saleCopy';
import { skipToken } from '@reduxjs/toolkit/query';
import { ordersApi } from '../../api/orders';
import type { TermsQuery } from '../../components/order/SaleCopySheet';

/** The terms that a quote names. One id always stands for the same wording. */
export function useTerms(termsId: string | null | undefined): TermsQuery {
  const query = ordersApi.useTermsQuery(termsId ?? skipToken, {
    refetchOnMountOrArgChange: false,
    refetchOnFocus: false,
  });
  return termsId ? query : { ...query, currentData: NO_TERMS };
}
