import { SELLER_FIELDS, SELLER_LABELS, type Seller } from '@gold-shop/core/shop/seller';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { FormText } from '../../components/form/FormFields';
import { Section } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import type { ShopForm } from './shopValues';

const KEYBOARDS: Record<keyof Seller, Pick<TextInputProps, 'keyboardType' | 'autoCapitalize'>> = {
  tradeName: { autoCapitalize: 'words' },
  taxOffice: { autoCapitalize: 'words' },
  taxNumber: { keyboardType: 'number-pad' },
  mersisNumber: { keyboardType: 'number-pad' },
  kepAddress: { keyboardType: 'email-address', autoCapitalize: 'none' },
  etbisRecord: { autoCapitalize: 'none' },
};

export function SellerFields({ form: { control } }: { form: ShopForm }): ReactElement {
  const { t, language } = useWords();
  return (
    <Section title={t('shop.seller')}>
      <Txt tone="secondary">{t('shop.edit.sellerUse')}</Txt>
      <Column gap="xs" style={{ marginTop: SPACE.md }}>
        {SELLER_FIELDS.map((name) => (
          <FormText
            key={name}
            control={control}
            name={name}
            label={SELLER_LABELS[name][language]}
            autoCorrect={false}
            {...KEYBOARDS[name]}
          />
        ))}
      </Column>
    </Section>
  );
}
