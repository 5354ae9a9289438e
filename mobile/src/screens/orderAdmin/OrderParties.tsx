import { displayPhone } from '@gold-shop/core/common/phone';
import { postalLines } from '@gold-shop/core/orders/lineText';
import type { StaffOrder } from '@gold-shop/core/orders/schemas';
import { dialUrl } from '@gold-shop/core/shop/links';
import type { ReactElement } from 'react';
import { CopyRow } from '../../components/order/CopyRow';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Txt } from '../../components/ui/Txt';
import { useDeviceActions } from '../../components/useDeviceActions';
import { useWords } from '../../i18n/useWords';

export function Recipient({ order }: { order: StaffOrder }): ReactElement {
  const { t } = useWords();
  const { openLink } = useDeviceActions();
  const { addressSnapshot: address, customerEmail } = order;
  return (
    <Section eyebrow={t('orders.admin.customer')}>
      {address ? (
        <Ledger>
          <CopyRow label={t('orders.address')} value={`${address.fullName}\n${postalLines(address)}`} />
          <LinkRow
            label={displayPhone(address.phone)}
            note={t('orders.admin.call')}
            endIcon="call-outline"
            onPress={() => openLink(dialUrl(address.phone))}
          />
          {customerEmail && <CopyRow label={t('orders.admin.email')} value={customerEmail} />}
        </Ledger>
      ) : (
        <Txt tone="secondary">{t('orders.admin.anonymised')}</Txt>
      )}
      {address && order.userId === null && (
        <Txt variant="note" tone="secondary">
          {t('orders.admin.accountDeleted')}
        </Txt>
      )}
    </Section>
  );
}

/** What the bank's own panel knows this order by. */
export function BankReferences({ order }: { order: StaffOrder }): ReactElement {
  const { t } = useWords();
  return (
    <Section eyebrow={t('orders.admin.payment')}>
      <Ledger>
        <CopyRow label={t('orders.admin.bankOrderId')} value={order.id} />
        {order.paymentRef ? (
          <CopyRow label={t('orders.admin.bankReference')} value={order.paymentRef} />
        ) : null}
      </Ledger>
    </Section>
  );
}
