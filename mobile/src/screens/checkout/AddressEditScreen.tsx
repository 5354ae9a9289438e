import { displayPhone } from '@gold-shop/core/common/phone';
import { addressInputSchema, type Address, type AddressFields } from '@gold-shop/core/orders/addressSchemas';
import { PROVINCES } from '@gold-shop/core/orders/provinces';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { addressesApi } from '../../api/addresses';
import { FormText } from '../../components/form/FormFields';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { fieldErrorText, showRefusedFields, useSchemaForm } from '../../components/form/useSchemaForm';
import { FailureBanner, Loaded } from '../../components/Loaded';
import { usePrompts } from '../../components/Prompts';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { IconButton } from '../../components/ui/IconButton';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { SelectField } from '../../components/ui/SelectField';
import { Column } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { addressChosen } from '../../store/checkout';
import { useAppDispatch } from '../../store/hooks';

const BLANK: AddressFields = { fullName: '', phone: '', city: '', district: '', line: '', postcode: '' };
const PROVINCE_OPTIONS = PROVINCES.map((name) => ({ value: name, label: name }));

function AddressForm({ address }: { address?: Address }): ReactElement {
  const words = useWords();
  const { t } = words;
  const dispatch = useAppDispatch();
  const { confirm } = usePrompts();
  const typed: AddressFields = address ? { ...address, phone: displayPhone(address.phone) } : BLANK;
  const form = useSchemaForm(addressInputSchema, typed);
  const { control, formState } = form;
  const city = useController({ control, name: 'city' });
  const leave = useLeaveGuard(formState.isDirty);
  const [saveAddress, saving] = addressesApi.useSaveAddressMutation();
  const [deleteAddress, deleting] = addressesApi.useDeleteAddressMutation();

  const save = form.handleSubmit(async (fields) => {
    const { data, error } = await saveAddress({ ...fields, id: address?.id });
    if (!data) return showRefusedFields(form, error);
    dispatch(addressChosen(data.id));
    leave();
  });

  const remove = async (id: string): Promise<void> => {
    const agreed = await confirm({
      title: t('checkout.address.deleteTitle'),
      body: t('checkout.address.deleteBody'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed && !(await deleteAddress(id)).error) leave();
  };

  const field = (name: keyof AddressFields) =>
    ({ control, name, label: t(`checkout.address.${name}`) }) as const;

  return (
    <Screen
      eyebrow={t('checkout.delivery')}
      title={t(address ? 'checkout.address.editTitle' : 'checkout.address.addTitle')}
      actions={
        address && (
          <IconButton
            icon="trash-outline"
            label={t('checkout.address.delete')}
            disabled={deleting.isLoading}
            onPress={() => void remove(address.id)}
          />
        )
      }
      footer={
        <PinnedBar note={<FailureBanner error={saving.error ?? deleting.error} />}>
          <Button label={t('common.save')} busy={formState.isSubmitting} onPress={save} />
        </PinnedBar>
      }
    >
      <Column gap="sm">
        <FormText
          {...field('fullName')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormText
          {...field('phone')}
          hint={t('checkout.address.phoneHint')}
          placeholder="05xx xxx xx xx"
          autoComplete="tel"
          keyboardType="phone-pad"
        />
        <SelectField
          label={t('checkout.address.city')}
          options={PROVINCE_OPTIONS}
          value={city.field.value}
          onChange={city.field.onChange}
          error={fieldErrorText(words, city.fieldState.error)}
        />
        <FormText
          {...field('district')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('line')}
        />
        <FormText
          {...field('line')}
          hint={t('checkout.address.lineHint')}
          multiline
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <FormText {...field('postcode')} autoComplete="postal-code" keyboardType="number-pad" />
      </Column>
    </Screen>
  );
}

function SavedAddress({ addressId }: { addressId: string }): ReactElement {
  const { t } = useWords();
  const addresses = addressesApi.useAddressesQuery();
  const address = addresses.currentData?.find(({ id }) => id === addressId);
  if (address) return <AddressForm address={address} />;
  return (
    <Screen eyebrow={t('checkout.delivery')} title={t('checkout.address.editTitle')}>
      <Loaded query={addresses}>
        {() => <Empty icon="location-outline" message={t('errors.not_found')} />}
      </Loaded>
    </Screen>
  );
}

export function AddressEditScreen({ route }: RouteProps<'AddressEdit'>): ReactElement {
  const addressId = route.params?.addressId;
  return addressId ? <SavedAddress key={addressId} addressId={addressId} /> : <AddressForm />;
}
