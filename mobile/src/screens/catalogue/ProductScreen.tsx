import { hasSizes } from '@gold-shop/core/catalogue/catalogue';
import { weightRange } from '@gold-shop/core/catalogue/productPrice';
import type { Product } from '@gold-shop/core/catalogue/schemas';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { CartButton } from '../../components/CartButton';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { caratText, gramsText } from '../../components/product/productWords';
import { Screen } from '../../components/Screen';
import { SpokenBanner } from '../../components/ui/SpokenBanner';
import { TwoColumns, useTwoColumns } from '../../components/ui/TwoColumns';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { AskTheShop } from './AskTheShop';
import { FavouritesFailure, Heart } from './Heart';
import { Gallery } from './product/Gallery';
import { OrderingStop } from './product/OrderingStop';
import { PriceBreakdown, ProductFacts } from './product/ProductLedgers';
import { PurchaseBar, QuantityRow } from './product/PurchaseControls';
import { SizePicker } from './product/SizePicker';
import { usePurchase } from './product/usePurchase';
import { useScrollTo } from './product/useScrollTo';
import { WithProduct } from './WithProduct';

// As a share of its width. Above the picker it leaves the first sizes in view.
const GALLERY_HEIGHT = { abovePicker: 0.68, full: 0.85 };

interface ProductDetailProps {
  product: Product;
  sizeId: string | undefined;
  onChooseSize(sizeId: string): void;
  failure: ReactElement;
}

function ProductDetail({ product, sizeId, onChooseSize, failure }: ProductDetailProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { measure, columnWidth } = useTwoColumns();
  const wide = measure === 'wide';
  const [scrollRef, pickerRef, scrollToPicker] = useScrollTo();
  const [refusals, setRefusals] = useState(0);
  const isSized = hasSizes(product.category);
  const size = product.sizes.find(({ id, stock }) => id === sizeId && stock > 0);
  const purchase = usePurchase(product, size);

  const addToCart = (): void => {
    Keyboard.dismiss();
    if (size || !isSized) return purchase.add();
    setRefusals(refusals + 1);
    scrollToPicker();
  };

  const sizeProblem = !size && (refusals > 0 || sizeId !== undefined) && (
    // Drawn anew, and so spoken again, at each refusal.
    <SpokenBanner
      key={refusals}
      mood="down"
      message={t(sizeId === undefined ? 'catalogue.sizes.required' : 'catalogue.sizes.chosenIsGone')}
    />
  );
  const facts = <ProductFacts product={product} size={size} />;

  return (
    <Screen
      scrollRef={scrollRef}
      measure={measure}
      eyebrow={[
        t(`catalogue.categories.${product.category}`),
        caratText(words, product.purityMilli),
        gramsText(words, ...weightRange(product, size)),
      ].join(' · ')}
      title={product.name}
      actions={
        <>
          <Heart product={product} />
          <CartButton />
        </>
      }
      footer={<PurchaseBar product={product} size={size} purchase={purchase} onAdd={addToCart} />}
    >
      <FreshnessBanner />
      {failure}
      <FavouritesFailure />
      {product.stock > 0 && <OrderingStop product={product} size={size} qty={purchase.qty} />}
      <TwoColumns
        first={
          <>
            <Gallery
              key={columnWidth}
              product={product}
              width={columnWidth}
              height={Math.round(columnWidth * GALLERY_HEIGHT[isSized && !wide ? 'abovePicker' : 'full'])}
            />
            {wide && facts}
          </>
        }
        second={
          <>
            {isSized && (
              <View ref={pickerRef} collapsable={false}>
                <SizePicker
                  product={product}
                  chosen={size}
                  onChoose={({ id }) => onChooseSize(id)}
                  problem={sizeProblem}
                />
              </View>
            )}
            {product.stock > 0 && <QuantityRow purchase={purchase} />}
            {product.stock <= 0 && !isSized && <AskTheShop product={product} />}
            <PriceBreakdown product={product} size={size} />
            <PriceNotice />
            {!wide && facts}
          </>
        }
      />
    </Screen>
  );
}

/** The chosen size is a route parameter, so that the size guide can set it on its way back. */
export function ProductScreen({ route: { params }, navigation }: RouteProps<'Product'>): ReactElement {
  return (
    <WithProduct productId={params.productId} title={useWords().t('catalogue.product.title')}>
      {(product, failure) => (
        <ProductDetail
          key={product.id}
          product={product}
          failure={failure}
          sizeId={params.sizeId}
          onChooseSize={(sizeId) => navigation.setParams({ sizeId })}
        />
      )}
    </WithProduct>
  );
}
