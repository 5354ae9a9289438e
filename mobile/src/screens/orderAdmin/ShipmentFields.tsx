import type { OrderStep } from '@gold-shop/core/orders/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { FormText } from '../../components/form/FormFields';
import { Chips } from '../../components/ui/Choices';
import { Panel } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { useWords } from '../../i18n/useWords';

const USUAL_CARRIERS = ['Yurtiçi Kargo', 'Aras Kargo', 'PTT Kargo', 'UPS'];

interface ShipmentFieldsProps {
  form: UseFormReturn<{ carrier: string; trackingNo: string }, unknown, OrderStep>;
  aside?: ReactNode;
}

export function ShipmentFields({ form, aside }: ShipmentFieldsProps): ReactElement {
  const { t } = useWords();
  const carrier = useWatch({ control: form.control, name: 'carrier' });
  return (
    <Section eyebrow={t('orders.shipment')} aside={aside}>
      <Panel>
        <Chips
          label={t('orders.admin.usualCarriers')}
          options={USUAL_CARRIERS.map((name) => ({ value: name, label: name }))}
          value={carrier}
          onChange={(name) => form.setValue('carrier', name, { shouldDirty: true, shouldValidate: true })}
        />
        <FormText
          control={form.control}
          name="carrier"
          label={t('orders.carrier')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('trackingNo')}
        />
        <FormText
          control={form.control}
          name="trackingNo"
          label={t('orders.trackingNo')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Panel>
    </Section>
  );
}
