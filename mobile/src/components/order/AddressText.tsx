import type { AddressFields } from '@gold-shop/core/api/addresses';
import { displayPhone } from '@gold-shop/core/phone';
import type { ReactElement } from 'react';
import { postalLines } from './orderText';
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
