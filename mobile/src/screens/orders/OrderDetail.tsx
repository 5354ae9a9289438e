import type { Order } from '@gold-shop/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FOLLOW_ORDERS, ordersApi } from '../../api/orders';
import { AddressText } from '../../components/order/AddressText';
import { OrderFrame } from '../../components/order/OrderFrame';
import { OrderNews } from '../../components/order/OrderNews';
import { totalLabel } from '../../components/order/orderText';
import { OrderTimeline } from '../../components/order/OrderTimeline';
import { Shipment } from '../../components/order/Shipment';
import { SoldLines } from '../../components/order/SoldLines';
import { SoldTerms } from '../../components/order/SoldTerms';
import { Button } from '../../components/ui/Button';
import { Panel } from '../../components/ui/Panel';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Section } from '../../components/ui/Section';
import { useWords } from '../../i18n/useWords';

function Particulars({ order }: { order: Order }): ReactElement {
  const words = useWords();
  const address = order.addressSnapshot;
  return (
    <>
      <OrderNews order={order} />
      <Shipment order={order} />
      <Section eyebrow={words.t('orders.lines')}>
        <SoldLines lines={order.lines} total={order.total} totalLabel={totalLabel(words, order)} />
      </Section>
      <OrderTimeline order={order} />
      {address && (
        <Section eyebrow={words.t('orders.address')}>
          <Panel accessible>
            <AddressText address={address} />
          </Panel>
        </Section>
      )}
      <SoldTerms order={order} />
    </>
  );
}

export function OrderDetail({ orderId, pane }: { orderId: string; pane?: boolean }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const query = ordersApi.useOrderQuery(orderId, FOLLOW_ORDERS);
  const order = query.currentData;
  const footer = order?.status === 'pending_payment' && (
    <PinnedBar>
      <Button
        label={t('orders.checkPayment')}
        onPress={() => navigation.navigate('PaymentResult', { orderId })}
      />
    </PinnedBar>
  );
  return (
    <OrderFrame query={query} pane={pane} footer={footer}>
      {order && <Particulars order={order} />}
    </OrderFrame>
  );
}
