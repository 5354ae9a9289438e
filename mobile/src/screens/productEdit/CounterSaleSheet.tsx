import { gramsOf } from '@gold-shop/core/catalogue/productPrice';
import type { StaffProduct } from '@gold-shop/core/catalogue/schemas';
import { useState, type ReactElement } from 'react';
import { staffProductsApi, type CounterSaleCall } from '../../api/staffProducts';
import { failureText } from '../../components/failureText';
import { FailureBanner } from '../../components/Loaded';
import { gramsText, lineName, sizeText } from '../../components/product/productWords';
import { usePrompts } from '../../components/Prompts';
import { Button } from '../../components/ui/Button';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Sheet } from '../../components/ui/Sheet';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { randomId } from '../../platform/randomId';
import { offeredSizes } from './productDraft';

type Size = StaffProduct['sizes'][number];

/** One tap on a size takes a piece of it out of stock. */
export function CounterSaleSheet({
  product,
  onClose,
}: {
  product: StaffProduct;
  onClose(): void;
}): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { toast } = usePrompts();
  const [send, { error, isLoading, originalArgs }] = staffProductsApi.useCounterSaleMutation();
  // A second try from this sheet is the same sale; from a sheet opened anew it is another.
  const [idempotencyKey] = useState(randomId);
  const sizes = offeredSizes(product);

  const undo = async (sale: CounterSaleCall): Promise<void> => {
    const result = await send({ ...sale, undo: true });
    if (!result.error) return toast(t('productEdit.counter.undone'));
    toast(failureText(words, result.error), {
      failed: true,
      action: { label: t('common.retry'), onPress: () => void undo(sale) },
    });
  };

  const row = (size?: Size): ReactElement => {
    const { stock, held } = size ?? product;
    const name = lineName(words, product.name, size?.innerDiameterMm ?? null);
    const sell = async (): Promise<void> => {
      const sale = { id: product.id, sizeId: size?.id, qty: 1, idempotencyKey };
      if ((await send(sale)).error) return;
      onClose();
      toast(t('productEdit.counter.done', { name }), {
        action: { label: t('catalogue.undo'), onPress: () => void undo(sale) },
      });
    };
    const facts = [
      size && gramsText(words, gramsOf(product, size)),
      t('productEdit.list.stock', { stock: format.number(stock) }),
      held > 0 && t('productEdit.list.held', { held }),
    ];
    const busy = isLoading && originalArgs?.sizeId === size?.id;
    return (
      <ValueRow
        key={size?.id}
        label={size ? sizeText(words, size.innerDiameterMm) : gramsText(words, product.grams)}
        note={facts.filter(Boolean).join(' · ')}
        total
        value={
          <Button
            small
            label={t('productEdit.counter.sell')}
            spokenLabel={`${t('productEdit.counter.sell')}: ${name}`}
            busy={busy}
            disabled={stock === 0 || (isLoading && !busy)}
            onPress={() => void sell()}
          />
        }
      />
    );
  };

  return (
    <Sheet
      title={t('productEdit.counter.title')}
      onClose={onClose}
      actions={error && <FailureBanner error={error} />}
    >
      <Txt tone="secondary">{[product.name, product.code].filter(Boolean).join(' · ')}</Txt>
      <Ledger>{sizes.length > 0 ? sizes.map(row) : row()}</Ledger>
    </Sheet>
  );
}
