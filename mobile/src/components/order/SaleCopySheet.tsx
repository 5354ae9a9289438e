import { saleCopy, type Sale } from '@gold-shop/core/orders/saleCopy';
import type { OrderTerms } from '@gold-shop/core/orders/schemas';
import type { ComponentProps, ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { Loaded } from '../Loaded';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

export type TermsQuery = ComponentProps<typeof Loaded<OrderTerms>>['query'];

interface SaleCopySheetProps {
  sale: Sale;
  terms: TermsQuery;
  onClose(): void;
}

/** The terms together with the seller, the buyer, the lines and the total. */
export function SaleCopySheet({ sale, terms, onClose }: SaleCopySheetProps): ReactElement {
  const { t, language } = useWords();
  return (
    <Sheet title={t('orders.terms.copy')} onClose={onClose}>
      <Loaded query={terms}>
        {(loaded) =>
          saleCopy(sale, loaded, language).map(({ heading, text }) => (
            <Panel key={heading}>
              <Txt variant="eyebrow" tone="link" role="heading">
                {heading}
              </Txt>
              {text.split(/\n\s*\n/).map((paragraph, index) => (
                <Txt key={index} selectable>
                  {paragraph}
                </Txt>
              ))}
            </Panel>
          ))
        }
      </Loaded>
    </Sheet>
  );
}
