import { staffOrdersApi } from '../../api/staffOrders';
import { useAppSelector } from '../../store/hooks';

/** How many orders are paid and not yet shipped; 0 for anyone but staff. */
export function useWaitingOrders(): number {
  const isStaff = useAppSelector(({ session }) => session.user?.role === 'staff' && !session.expired);
  const { currentData: counts } = staffOrdersApi.useOrderCountsQuery(undefined, {
    skip: !isStaff,
    pollingInterval: 30_000,
    skipPollingIfUnfocused: true,
  });
  return isStaff && counts ? counts.paid + counts.preparing : 0;
}
