import { MAX_SHOP_PHONES } from '@gold-shop/core/shop/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormText } from '../../components/form/FormFields';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Section } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import type { ShopForm } from './shopValues';

function PhoneFields({ form }: { form: ShopForm }): ReactElement {
  const { t } = useWords();
  const phones = useWatch({ control: form.control, name: 'phones' });
  const setPhones = (next: string[]): void => {
    form.clearErrors('phones');
    form.setValue('phones', next, { shouldDirty: true });
  };
  return (
    <Column gap="xs">
      {phones.map((_, index) => {
        const label = t('shop.edit.phone', { number: index + 1 });
        const remove = (): void => setPhones(phones.filter((_phone, other) => other !== index));
        return (
          <FormText
            key={index}
            control={form.control}
            name={`phones.${index}`}
            label={label}
            keyboardType="phone-pad"
            suffix={
              phones.length > 1 && (
                <IconButton
                  bare
                  icon="trash-outline"
                  tone="secondary"
                  label={`${t('common.remove')}: ${label}`}
                  onPress={remove}
                />
              )
            }
          />
        );
      })}
      {phones.length < MAX_SHOP_PHONES && (
        <Button
          small
          kind="outline"
          icon="add"
          label={t('shop.edit.addPhone')}
          onPress={() => setPhones([...phones, ''])}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Column>
  );
}

export function ContactFields({ form }: { form: ShopForm }): ReactElement {
  const { t } = useWords();
  const { control } = form;
  return (
    <Section title={t('shop.contact')}>
      <Column gap="xs">
        <FormText control={control} name="name" label={t('shop.fields.name')} autoCapitalize="words" />
        <FormText
          control={control}
          name="iban"
          label={t('shop.fields.iban')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormText
          control={control}
          name="ibanHolder"
          label={t('shop.fields.ibanHolder')}
          autoCapitalize="words"
        />
        <FormText control={control} name="address" label={t('shop.fields.address')} multiline />
        <FormText
          control={control}
          name="whatsapp"
          label={t('shop.fields.whatsapp')}
          keyboardType="phone-pad"
        />
        <PhoneFields form={form} />
      </Column>
    </Section>
  );
}
