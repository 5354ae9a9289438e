import { changedFacts, type Goods, type KnownGoods } from '@gold-shop/core/catalogue/goods';
import { isSameLine, type LineKey } from '@gold-shop/core/orders/cartRules';
import type { ReactNode } from 'react';
import { useWords, type Words } from '../../i18n/useWords';
import { goodsAccepted, type CartLine } from '../../store/cart';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACE } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { SpokenBanner } from '../ui/SpokenBanner';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { feeText, gramsText, lineName, purityText } from './productWords';

type Offered = LineKey & KnownGoods;

function factText(words: Words, fact: keyof Goods, goods: KnownGoods): string {
  if (fact === 'name') return goods.name;
  return { purityMilli: purityText, grams: gramsText, laborFeeTry: feeText }[fact](words, goods[fact] ?? 0);
}

interface GoodsChangeProps {
  line: CartLine;
  offered: KnownGoods;
  /** Where it stands apart from its line. */
  named?: boolean;
}

/** What staff have changed in a cart line's product, and the way to accept it. Nothing if it is the same. */
export function GoodsChange({ line, offered, named }: GoodsChangeProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const dispatch = useAppDispatch();
  const facts = changedFacts(line, offered);
  if (facts.length === 0) return null;
  const name = lineName(words, offered.name, line.innerDiameterMm);
  const accept = t('catalogue.changed.accept');
  return (
    <SpokenBanner mood="caution" title={t('catalogue.changed.title')} message={named ? name : undefined}>
      {facts.map((fact) => (
        <Column key={fact} accessible style={{ marginTop: SPACE.sm, alignSelf: 'stretch' }}>
          <Txt variant="strong">{`${t(`catalogue.changed.${fact}`)}: ${factText(words, fact, offered)}`}</Txt>
          <Txt variant="note" tone="secondary">
            {t('catalogue.changed.was', { was: factText(words, fact, line) })}
          </Txt>
        </Column>
      ))}
      <Button
        small
        label={accept}
        spokenLabel={`${accept}: ${name}`}
        onPress={() => dispatch(goodsAccepted({ key: line, goods: offered }))}
        style={{ marginTop: SPACE.md, alignSelf: 'stretch' }}
      />
    </SpokenBanner>
  );
}

function useChanges(quoted: readonly Offered[] = []): { line: CartLine; offered: Offered }[] {
  return useAppSelector((state) => state.cart.lines).flatMap((line) => {
    const offered = quoted.find((other) => isSameLine(line, other));
    return offered && changedFacts(line, offered).length > 0 ? { line, offered } : [];
  });
}

/** Whether a quote's lines differ from what the customer put in the cart. No order is placed while they do. */
export function useGoodsChanged(quoted: readonly Offered[] | undefined): boolean {
  return useChanges(quoted).length > 0;
}

export function ChangedGoods({ lines }: { lines: readonly Offered[] | undefined }): ReactNode {
  return useChanges(lines).map((change) => (
    <GoodsChange key={`${change.line.productId} ${change.line.sizeId}`} named {...change} />
  ));
}
