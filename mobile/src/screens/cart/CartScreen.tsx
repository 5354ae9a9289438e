import { countPieces } from '@gold-shop/core/orders/cartRules';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FailureBanner } from '../../components/Loaded';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { BrowsePrompt } from '../../components/product/BrowsePrompt';
import { Screen } from '../../components/Screen';
import { SalesStopBanner } from '../../components/shop/SalesStopBanner';
import { useSalesStop } from '../../components/shop/useSalesStop';
import { Button } from '../../components/ui/Button';
import { ValueRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { LedgerBones } from '../../components/ui/Skeleton';
import { Column } from '../../components/ui/Stack';
import { TwoColumns } from '../../components/ui/TwoColumns';
import { useWords } from '../../i18n/useWords';
import { useSignInFirst } from '../../session/useSignInFirst';
import { useAppDispatch, useRestored } from '../../store/hooks';
import { useFreshness } from '../../store/priceHooks';
import { refreshPrices } from '../../store/prices';
import { CartLineCard } from './CartLineCard';
import { useCheckedCart, type CheckedCart } from './useCheckedCart';

interface CheckoutBarProps {
  cart: CheckedCart;
  /** Shown while the shop would refuse the order. */
  stop?: string;
  quantityRefused: boolean;
}

function CheckoutBar({ cart, stop, quantityRefused }: CheckoutBarProps): ReactElement {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const flagged = cart.flagged || quantityRefused ? t('catalogue.cart.fixFlagged') : undefined;
  const changed = cart.changed ? t('catalogue.changed.acceptFirst') : undefined;
  const unchecked = !cart.checked && cart.error ? t('catalogue.cart.unchecked') : undefined;
  const block = stop ?? flagged ?? changed ?? unchecked;
  return (
    <PinnedBar
      label={t('common.total')}
      figure={cart.total === undefined ? undefined : format.lira(cart.total)}
      note={block}
    >
      <Button
        kind="foil"
        label={t('catalogue.cart.checkout')}
        disabled={block !== undefined}
        busy={!cart.checked && block === undefined}
        onPress={() => signInFirst(() => navigation.navigate('Checkout'))}
      />
    </PinnedBar>
  );
}

function CartSummary({ cart }: { cart: CheckedCart }): ReactElement {
  const { t, format } = useWords();
  const pieces = countPieces(cart.lines.flatMap(({ line, check }) => (check?.flag ? [] : line)));
  return (
    <>
      {cart.total !== undefined && (
        <Ledger>
          <ValueRow label={t('common.quantity')} value={format.number(pieces)} />
          <ValueRow
            total
            label={t('common.total')}
            note={t(cart.flagged ? 'catalogue.cart.flaggedLeftOut' : 'catalogue.cart.allIncluded')}
            value={format.lira(cart.total)}
          />
        </Ledger>
      )}
      <PriceNotice />
    </>
  );
}

export function CartScreen(): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const restored = useRestored('cart');
  const offline = useFreshness() === 'offline';
  const cart = useCheckedCart();
  const stop = useSalesStop(
    cart.lines.flatMap(({ line, product, check }) =>
      product && !check?.flag ? { product, size: check?.size, qty: line.qty } : [],
    ),
  );
  const [refusedQuantities, setRefusedQuantities] = useState(0);
  const frame = { eyebrow: t('catalogue.cart.eyebrow'), title: t('common.cart'), measure: 'wide' } as const;

  if (!restored || cart.lines.length === 0) {
    return (
      <Screen {...frame}>
        {restored ? (
          <BrowsePrompt icon="bag-outline" message={t('catalogue.cart.empty')} />
        ) : (
          <LedgerBones rows={2} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={
        <CheckoutBar
          cart={cart}
          stop={stop && t('checkout.stopped')}
          quantityRefused={refusedQuantities > 0}
        />
      }
      onRefresh={() => Promise.all([cart.refetch(), dispatch(refreshPrices())])}
    >
      <FreshnessBanner />
      <SalesStopBanner stop={stop} />
      {/* Offline, the banner above says the same, and its retry brings the products back too. */}
      {!offline && <FailureBanner error={cart.error} onRetry={cart.refetch} />}
      <TwoColumns
        first={
          <Column gap="md">
            {cart.lines.map((entry, index) => (
              <CartLineCard
                key={`${entry.line.productId} ${entry.line.sizeId}`}
                entry={entry}
                index={index}
                onRefused={(refused) => setRefusedQuantities((count) => count + (refused ? 1 : -1))}
              />
            ))}
          </Column>
        }
        second={<CartSummary cart={cart} />}
      />
    </Screen>
  );
}
