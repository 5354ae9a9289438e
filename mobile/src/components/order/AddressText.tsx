import { displayPhone } from '@gold-shop/core/common/phone';
import type { AddressFields } from '@gold-shop/core/orders/addressSchemas';
import { postalLines } from '@gold-shop/core/orders/lineText';
import type { ReactElement } from 'react';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

export function AddressText({ address }: { address: AddressFields }): ReactElement {
  return (
    <Column>
      <Txt variant="strong">{address.fullName}</Txt>
      <Txt>{postalLines(address)}</Txt>
      <Txt tone="secondary">{displayPhone(address.phone)}</Txt>
    </Column>
  );
}
