import type { Address } from '@gold-shop/core/orders/addressSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddressText } from '../../components/order/AddressText';
import { Button } from '../../components/ui/Button';
import { Tile } from '../../components/ui/Choices';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { addressChosen } from '../../store/checkout';
import { useAppDispatch } from '../../store/hooks';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';

interface AddressChoiceProps {
  addresses: Address[];
  chosen?: Address;
  /** An order for the chosen one is on its way. */
  locked: boolean;
}

export function AddressChoice({ addresses, chosen, locked }: AddressChoiceProps): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <>
      {addresses.length > 0 && (
        <Column gap="sm" role="radiogroup" aria-label={t('checkout.delivery')}>
          {addresses.map((address) => (
            <View key={address.id}>
              <Tile
                selected={address === chosen}
                disabled={locked && address !== chosen}
                onSelect={() => dispatch(addressChosen(address.id))}
                style={styles.tile}
              >
                <AddressText address={address} />
              </Tile>
              <View style={styles.edit}>
                <IconButton
                  bare
                  icon="create-outline"
                  tone="link"
                  label={t('checkout.address.editNamed', {
                    place: `${address.fullName}, ${address.district}`,
                  })}
                  disabled={locked}
                  onPress={() => navigation.navigate('AddressEdit', { addressId: address.id })}
                />
              </View>
            </View>
          ))}
        </Column>
      )}
      <Button
        small
        kind={chosen ? 'outline' : 'fill'}
        icon="add"
        label={t('checkout.address.add')}
        disabled={locked}
        onPress={() => navigation.navigate('AddressEdit')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { paddingRight: TOUCH_TARGET + SPACE.sm },
  edit: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
