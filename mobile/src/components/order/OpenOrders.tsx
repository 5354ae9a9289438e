import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ordersApi } from '../../api/orders';
import { useWords } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';
import { LinkRow } from '../ui/LedgerRows';
import { Ledger } from '../ui/Panel';
import { EVENT_MARKS } from './eventMarks';

/** One row that leads to the customer's orders on their way. Nothing when there are none. */
export function OpenOrders(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const signedIn = useAppSelector(({ session }) => session.user !== null && !session.expired);
  const { currentData: orders = [] } = ordersApi.useOpenOrdersQuery(undefined, {
    skip: !signedIn,
    pollingInterval: 60_000,
    skipPollingIfUnfocused: true,
  });
  const [latest] = orders;
  if (!signedIn || !latest) return null;

  const { id, number, status, lines } = latest;
  const others = orders.length - 1;
  return (
    <Ledger>
      <LinkRow
        icon={EVENT_MARKS[status].icon}
        label={`${t('orders.numbered', { number })} · ${t(`orders.statuses.${status}`)}`}
        note={others > 0 ? t('orders.moreOpen', { others }) : lines[0]?.name}
        onPress={() =>
          others > 0 ? navigation.navigate('Orders') : navigation.navigate('Order', { orderId: id })
        }
      />
    </Ledger>
  );
}
