import { postalLines } from '@gold-shop/core/orders/lineText';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { addressesApi } from '../../api/addresses';
import { useWords } from '../../i18n/useWords';
import { Loaded } from '../Loaded';
import { LinkRow } from '../ui/LedgerRows';
import { Ledger } from '../ui/Panel';
import { Section } from '../ui/Section';
import { LedgerBones } from '../ui/Skeleton';

/** The signed-in user's delivery addresses, each leading to its form. */
export function AddressBook(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const query = addressesApi.useAddressesQuery();
  return (
    <Section eyebrow={t('checkout.address.list')}>
      <Loaded query={query} skeleton={<LedgerBones rows={1} />}>
        {(addresses) => (
          <Ledger>
            {addresses.map((address) => (
              <LinkRow
                key={address.id}
                icon="location-outline"
                label={address.fullName}
                note={postalLines(address)}
                onPress={() => navigation.navigate('AddressEdit', { addressId: address.id })}
              />
            ))}
            <LinkRow
              icon="add"
              label={t('checkout.address.add')}
              onPress={() => navigation.navigate('AddressEdit')}
            />
          </Ledger>
        )}
      </Loaded>
    </Section>
  );
}
