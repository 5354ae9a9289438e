import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { useWords } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';
import { selectOwnAttempts } from './attempts';

/** Points to an earlier payment that reached the bank and has no result yet. */
export function UnfinishedPayment(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const orderId = useAppSelector(
    (state) => selectOwnAttempts(state).find(({ bankOpened }) => bankOpened)?.orderId,
  );
  if (!orderId) return null;
  return (
    <Banner icon="hourglass-outline" message={t('checkout.unfinished')}>
      <Button
        kind="link"
        label={t('orders.checkPayment')}
        onPress={() => navigation.navigate('PaymentResult', { orderId })}
      />
    </Banner>
  );
}
