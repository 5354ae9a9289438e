import { isReturnable, STAFF_STEPS } from '@gold-shop/core/orders/orderStatus';
import { orderStepSchema, type OrderStep, type StaffOrder } from '@gold-shop/core/orders/schemas';
import { useEffect, useState, type ReactElement } from 'react';
import { FOLLOW_STAFF_ORDERS, staffOrdersApi } from '../../api/staffOrders';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { OrderFrame } from '../../components/order/OrderFrame';
import { OrderNews } from '../../components/order/OrderNews';
import { OrderTimeline } from '../../components/order/OrderTimeline';
import { Shipment } from '../../components/order/Shipment';
import { SoldTerms } from '../../components/order/SoldTerms';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { useWords } from '../../i18n/useWords';
import { BlockedCustomer } from './BlockedCustomer';
import { BankReferences, Recipient } from './OrderParties';
import { PackingList } from './PackingList';
import { PrintSlipButton } from './PrintSlipButton';
import { RefundByHand } from './RefundByHand';
import { ReturnOrder } from './ReturnOrder';
import { ReviewBanner } from './ReviewBanner';
import { ShipmentFields } from './ShipmentFields';
import { StepRefusal } from './StepRefusal';
import { useOrderSteps } from './useOrderSteps';

const FORWARD_STEPS = ['preparing', 'shipped', 'delivered'] as const;

const shipmentOf = (order?: StaffOrder): { carrier: string; trackingNo: string } => ({
  carrier: order?.carrier ?? '',
  trackingNo: order?.trackingNo ?? '',
});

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
  // The order as it stood when a correction began, so that a colleague's is not overwritten.
  const [corrected, setCorrected] = useState<StaffOrder>();

  const order = query.currentData;
  const allowed = order ? STAFF_STEPS[order.status] : [];
  const correcting = corrected !== undefined && order?.status === 'shipped';
  const next = correcting ? 'shipped' : FORWARD_STEPS.find((status) => allowed.includes(status));
  const { isDirty, isSubmitting } = form.formState;
  const unsaved = isDirty && next === 'shipped';
  useLeaveGuard(unsaved);
  useEffect(() => onUnsaved?.(unsaved), [onUnsaved, unsaved]);
  if (!order) return <OrderFrame query={query} pane={pane} />;

  const setCorrecting = (wanted: boolean): void => {
    form.reset(shipmentOf(order));
    setCorrected(wanted ? order : undefined);
  };
  const ship = form.handleSubmit(async (step) => {
    if (await take(corrected ?? order, step)) setCorrecting(false);
  });
  const endReview: OrderStep = { ...shipmentOf(order), status: order.status, reviewed: true };

  const movedOn = isDirty && !isSubmitting && next !== 'shipped' ? order : undefined;
  const refusal = Boolean(error ?? movedOn) && <StepRefusal error={error} movedOn={movedOn} />;
  const advance = async (status: 'preparing' | 'delivered'): Promise<void> => {
    if (await take(order, { status })) form.reset();
  };

  const footer = (next || refusal) && (
    <PinnedBar note={refusal || (order.status === 'preparing' && t('orders.admin.shipNote'))}>
      {next && (
        <Button
          label={correcting ? t('common.save') : t(`orders.admin.steps.${next}`)}
          busy={underWay?.status === next}
          onPress={() => void (next === 'shipped' ? ship() : advance(next))}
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
    <OrderFrame query={query} pane={pane} actions={<PrintSlipButton order={order} />} footer={footer}>
      {order.needsReview && (
        <ReviewBanner
          order={order}
          busy={underWay?.reviewed}
          onReviewed={() => void take(order, endReview)}
        />
      )}
      {order.unknownBankState !== null && (
        <Banner
          mood="caution"
          title={t('orders.admin.unknownState.flag')}
          message={t('orders.admin.unknownState.note', { state: order.unknownBankState })}
        />
      )}
      {order.customerBlocked && <BlockedCustomer orderId={orderId} />}
      <OrderNews order={order} />
      {order.refund === 'due' && <RefundByHand order={order} />}
      <PackingList order={order} />
      <Recipient order={order} />
      {next === 'shipped' ? (
        <ShipmentFields form={form} aside={correction} />
      ) : (
        <Shipment order={order} aside={correction} />
      )}
      <OrderTimeline order={order} />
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
      {isReturnable(order) && <ReturnOrder order={order} />}
    </OrderFrame>
  );
}
