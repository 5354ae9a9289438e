import { STAFF_STEPS } from '@gold-shop/core/orders/orderStatus';
import { orderStepSchema, type OrderStep, type StaffOrder } from '@gold-shop/core/orders/schemas';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { toFailure } from '../../api/failure';
import { FOLLOW_STAFF_ORDERS, staffOrdersApi } from '../../api/staffOrders';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { FailureBanner } from '../../components/Loaded';
import { OrderFrame } from '../../components/order/OrderFrame';
import { OrderNews } from '../../components/order/OrderNews';
import { OrderTimeline } from '../../components/order/OrderTimeline';
import { Shipment } from '../../components/order/Shipment';
import { SoldTerms } from '../../components/order/SoldTerms';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { useWords } from '../../i18n/useWords';
import { BankReferences, Recipient } from './OrderParties';
import { PackingList } from './PackingList';
import { RefundByHand } from './RefundByHand';
import { ShipmentFields } from './ShipmentFields';
import { useOrderSteps } from './useOrderSteps';

const FORWARD_STEPS = ['preparing', 'shipped', 'delivered'] as const;

const shipmentOf = (order?: StaffOrder): { carrier: string; trackingNo: string } => ({
  carrier: order?.carrier ?? '',
  trackingNo: order?.trackingNo ?? '',
});

function StepRefusal({ error }: { error: unknown }): ReactNode {
  const { t } = useWords();
  const current = toFailure(error).current as StaffOrder | undefined;
  if (!current) return <FailureBanner error={error} />;
  const status = t(`orders.statuses.${current.status}`);
  return <Banner mood="caution" message={t('orders.admin.changed', { status })} />;
}

interface StaffOrderDetailProps {
  orderId: string;
  pane?: boolean;
  /** Told whether the shipment fields hold text that is not saved. */
  onUnsaved?(unsaved: boolean): void;
}

/** One order as staff pack it, with the steps that its status allows. */
export function StaffOrderDetail({ orderId, pane, onUnsaved }: StaffOrderDetailProps): ReactElement {
  const { t } = useWords();
  const query = staffOrdersApi.useStaffOrderQuery(orderId, FOLLOW_STAFF_ORDERS);
  const { take, underWay, error } = useOrderSteps();
  const form = useSchemaForm(orderStepSchema, shipmentOf(), (typed) => ({ ...typed, status: 'shipped' }));
  const [wantsCorrection, setWantsCorrection] = useState(false);

  const order = query.currentData;
  const allowed = order ? STAFF_STEPS[order.status] : [];
  const correcting = wantsCorrection && order?.status === 'shipped';
  const next = correcting ? 'shipped' : FORWARD_STEPS.find((status) => allowed.includes(status));
  const unsaved = form.formState.isDirty && next === 'shipped';
  useLeaveGuard(unsaved);
  useEffect(() => onUnsaved?.(unsaved), [onUnsaved, unsaved]);
  if (!order) return <OrderFrame query={query} pane={pane} />;

  const setCorrecting = (wanted: boolean): void => {
    form.reset(shipmentOf(order));
    setWantsCorrection(wanted);
  };
  const ship = form.handleSubmit(async (step) => {
    if (await take(order, step)) setCorrecting(false);
  });
  const endReview: OrderStep = { ...shipmentOf(order), status: order.status, reviewed: true };

  const footer = (next || Boolean(error)) && (
    <PinnedBar
      note={
        error ? <StepRefusal error={error} /> : order.status === 'preparing' && t('orders.admin.shipNote')
      }
    >
      {next && (
        <Button
          label={correcting ? t('common.save') : t(`orders.admin.steps.${next}`)}
          busy={underWay?.status === next}
          onPress={() => void (next === 'shipped' ? ship() : take(order, { status: next }))}
        />
      )}
    </PinnedBar>
  );
  const correction = order.status === 'shipped' && (
    <Button
      kind="link"
      label={t(correcting ? 'common.cancel' : 'common.edit')}
      spokenLabel={correcting ? undefined : t('orders.admin.correct')}
      onPress={() => setCorrecting(!correcting)}
    />
  );

  return (
    <OrderFrame query={query} pane={pane} footer={footer}>
      {order.needsReview && (
        <Banner mood="caution" title={t('orders.admin.review.flag')} message={t('orders.admin.review.note')}>
          <Button
            kind="link"
            label={t('orders.admin.review.action')}
            busy={underWay?.reviewed}
            onPress={() => void take(order, endReview)}
          />
        </Banner>
      )}
      <OrderNews order={order} forStaff />
      {order.refund === 'due' && <RefundByHand order={order} />}
      <PackingList order={order} />
      <Recipient order={order} />
      {next === 'shipped' ? (
        <ShipmentFields form={form} aside={correction} />
      ) : (
        <Shipment order={order} aside={correction} />
      )}
      <OrderTimeline events={order.events} />
      <BankReferences order={order} />
      <SoldTerms order={order} />
      {allowed.includes('cancelled') && (
        <Button
          kind="danger"
          label={t('orders.admin.cancel.action')}
          busy={underWay?.status === 'cancelled'}
          onPress={() => void take(order, { status: 'cancelled' })}
        />
      )}
    </OrderFrame>
  );
}
