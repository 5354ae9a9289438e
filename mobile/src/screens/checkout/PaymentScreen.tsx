import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ordersApi } from '../../api/orders';
import { ScreenFrame } from '../../components/ScreenFrame';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useDeviceActions } from '../../components/useDeviceActions';
import { useWords } from '../../i18n/useWords';
import { BankPage } from '../../platform/BankPage';
import type { RouteProps } from '../../routes';
import { useAppDispatch } from '../../store/hooks';
import { usePalette } from '../../theme/PaletteContext';
import { takePaymentUrl, useCheckoutRestored } from './attempts';
import { CancelSheet } from './CancelSheet';

// The web view may never report the end of a payment, so the order is read alongside it.
const POLLING = { pollingInterval: 3000, skipPollingIfUnfocused: true };

function Opening(): ReactElement {
  const { t } = useWords();
  const { page, link } = usePalette();
  return (
    <Column
      gap="md"
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, { backgroundColor: page }]}
    >
      <ActivityIndicator size="large" color={link} aria-hidden />
      <Txt tone="secondary">{t('checkout.bank.opening')}</Txt>
    </Column>
  );
}

/** The bank's page, once for each order. However it ends, the result screen follows. */
export function PaymentScreen({ route, navigation }: RouteProps<'Payment'>): ReactElement {
  const { orderId } = route.params;
  const { t, format } = useWords();
  const dispatch = useAppDispatch();
  const { openLink } = useDeviceActions();
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const restored = useCheckoutRestored();
  const { currentData: order } = ordersApi.useOrderQuery(orderId, POLLING);
  // Kept here, since the order stops naming it after two minutes while the customer may still be typing.
  const [paymentUrl, setPaymentUrl] = useState<string | null>();
  const [site, setSite] = useState<string>();
  const [asking, setAsking] = useState(false);
  const ended = paymentUrl === null || (order !== undefined && order.status !== 'pending_payment');
  const end = (): void => setPaymentUrl(null);

  useEffect(() => {
    if (restored) void dispatch(takePaymentUrl(orderId)).then(setPaymentUrl);
  }, [dispatch, restored, orderId]);

  usePreventRemove(!ended, () => setAsking(true));

  useEffect(() => {
    if (ended && isFocused) navigation.replace('PaymentResult', { orderId });
  }, [ended, isFocused, navigation, orderId]);

  const title = t('checkout.bank.title');
  return (
    <ScreenFrame
      pane
      title={title}
      lead={
        <>
          <Txt variant="lead" role="heading">
            {order ? `${title} · ${format.lira(order.total)}` : title}
          </Txt>
          {site ? (
            <Txt variant="note" tone="secondary" numberOfLines={1} ellipsizeMode="head">
              {site}
            </Txt>
          ) : null}
        </>
      }
      actions={<IconButton icon="close" label={t('checkout.cancel.open')} onPress={() => setAsking(true)} />}
    >
      {() => (
        <>
          {paymentUrl ? (
            <BankPage
              paymentUrl={paymentUrl}
              placeholder={<Opening />}
              onSite={setSite}
              onAppLink={openLink}
              onEnd={end}
            />
          ) : (
            <Column grow>
              <Opening />
            </Column>
          )}
          <View style={{ height: bottom }} />
          {asking && !ended && (
            <CancelSheet orderId={orderId} onStay={() => setAsking(false)} onAsked={end} />
          )}
        </>
      )}
    </ScreenFrame>
  );
}
