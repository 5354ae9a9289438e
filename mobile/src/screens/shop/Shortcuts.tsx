import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWaitingOrders } from '../../components/order/useWaitingOrders';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { useWords } from '../../i18n/useWords';
import { useUser } from '../../store/hooks';

/** What a signed-in user opens this tab for most often. */
export function Shortcuts(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const user = useUser();
  const waiting = useWaitingOrders();
  if (!user) return null;
  return (
    <Ledger>
      {user.role === 'staff' && (
        <LinkRow
          icon="key-outline"
          label={t('shop.account.staff')}
          badge={waiting}
          onPress={() => navigation.navigate('Staff')}
        />
      )}
      <LinkRow
        icon="receipt-outline"
        label={t('shop.account.Orders')}
        onPress={() => navigation.navigate('Orders')}
      />
    </Ledger>
  );
}
