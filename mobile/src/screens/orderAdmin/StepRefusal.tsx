import type { StaffOrder } from '@gold-shop/core/orders/schemas';
import type { ReactNode } from 'react';
import { toFailure } from '../../api/failure';
import { FailureBanner } from '../../components/Loaded';
import { shownStatus } from '../../components/order/orderText';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { useWords } from '../../i18n/useWords';

interface StepRefusalProps {
  error: unknown;
  /** The order, if a colleague moved it on while a shipment was being typed. */
  movedOn?: StaffOrder;
}

export function StepRefusal({ error, movedOn }: StepRefusalProps): ReactNode {
  const { t } = useWords();
  const current = error ? (toFailure(error).current as StaffOrder | undefined) : movedOn;
  if (!current) return <FailureBanner error={error} />;
  const { status, carrier, trackingNo } = current;
  const message =
    status === 'shipped'
      ? t('orders.admin.shippedMeanwhile', { carrier, trackingNo })
      : t('orders.admin.changed', { status: t(`orders.statuses.${shownStatus(status, current)}`) });
  return <SpokenBanner mood="caution" message={message} />;
}
