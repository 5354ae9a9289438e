import type { AddressFields } from '@gold-shop/core/api/addresses';
import { displayPhone } from '@gold-shop/core/phone';
import type { ReactElement } from 'react';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';

export function AddressText({ address }: { address: AddressFields }): ReactElement {
  const { fullName, line, postcode, district, city, phone } = address;
  return (
    <Column>
      <Txt variant="strong">{fullName}</Txt>
      <Txt>{line}</Txt>
      <Txt>{`${postcode} ${district} / ${city}`.trim()}</Txt>
      <Txt tone="secondary">{displayPhone(phone)}</Txt>
    </Column>
  );
}
