import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Failure } from '../../api/failure';
import { failureText } from '../../components/failureText';
import { ContactButtons } from '../../components/shop/ContactButtons';
import { Button, type Action } from '../../components/ui/Button';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { useWords } from '../../i18n/useWords';
import type { CartLine } from '../../store/cart';

const SHOP_CAN_HELP: readonly Failure['code'][] = [
  'unpaid_order_limit',
  'under_buy_back',
  'prices_delayed',
  'bank_unavailable',
];

interface RefusalBannerProps {
  failure: Failure;
  lines: CartLine[];
  /** Absent where Pay itself is the way to try again. */
  onRetry?(): void;
}

/** Why no total was locked or no order placed, and the way forward. */
export function RefusalBanner({ failure, lines, onRetry }: RefusalBannerProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  const line = failure.line === undefined ? undefined : lines[failure.line];

  const wayForward = (): Action | undefined => {
    if (line) {
      return {
        label: t('checkout.toCart'),
        onPress: () => navigation.navigate('Cart', undefined, { pop: true }),
      };
    }
    if (failure.code === 'unpaid_order_limit') {
      const onPress = (): void => navigation.navigate('Tabs', { screen: 'Store' }, { pop: true });
      return { label: t('checkout.toShop'), onPress };
    }
    return onRetry && { label: t('common.retry'), onPress: onRetry };
  };
  const action = wayForward();
  const reason = failureText(words, failure) + (action ? '' : ` ${t('checkout.safeToRepeat')}`);
  const message = failure.code === 'not_found' ? t('checkout.addressGone') : reason;

  const mm = line?.innerDiameterMm;
  const size = mm ? ` · ${t('common.millimetres', { mm: format.number(mm) })}` : '';
  return (
    <SpokenBanner mood="down" title={line && line.name + size} message={message}>
      {action && <Button kind="link" {...action} />}
      {SHOP_CAN_HELP.includes(failure.code) && <ContactButtons asLinks />}
    </SpokenBanner>
  );
}
