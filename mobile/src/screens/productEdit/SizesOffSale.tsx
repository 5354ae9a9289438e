import type { StaffProduct } from '@gold-shop/core/catalogue/schemas';
import type { ReactNode } from 'react';
import { mmText, sizeText } from '../../components/product/productWords';
import { Button } from '../../components/ui/Button';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { sizeDraftOf, type SizeDraft } from './productDraft';

interface SizesOffSaleProps {
  sizes: StaffProduct['sizes'];
  onPutBack(size: SizeDraft): void;
}

/** Retired sizes, and those that this edit removes. */
export function SizesOffSale({ sizes, onPutBack }: SizesOffSaleProps): ReactNode {
  const words = useWords();
  const { t } = words;
  if (sizes.length === 0) return null;
  return (
    <Column style={{ marginTop: SPACE.sm }}>
      <Section eyebrow={t('productEdit.sizes.offSale')}>
        <Ledger>
          {sizes.map((size) => {
            const leaving = size.held > 0 ? 'stillHeld' : 'leaving';
            // A retired size's old count says nothing about the shelf today, so staff type a new one.
            const stock = size.retired ? null : size.stock;
            return (
              <ValueRow
                key={size.id}
                label={sizeText(words, size.innerDiameterMm)}
                note={t(`productEdit.sizes.${size.retired ? 'retired' : leaving}`)}
                value={
                  <Button
                    kind="link"
                    label={t('productEdit.sizes.putBack')}
                    spokenLabel={`${t('productEdit.sizes.putBack')}: ${mmText(words, size.innerDiameterMm)}`}
                    onPress={() => onPutBack({ ...sizeDraftOf(size), stock })}
                  />
                }
              />
            );
          })}
        </Ledger>
      </Section>
    </Column>
  );
}
