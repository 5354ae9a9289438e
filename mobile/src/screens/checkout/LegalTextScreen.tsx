import type { OrderTerms } from '@gold-shop/core/orders/schemas';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, type ReactElement } from 'react';
import { ordersApi } from '../../api/orders';
import { shopInfoApi } from '../../api/shopInfo';
import { ListScreen } from '../../components/ListScreen';
import { Loaded } from '../../components/Loaded';
import { Empty } from '../../components/ui/Empty';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';

/** The shop's sale terms or privacy notice: today's, or with an `orderId` those that order was sold under. */
export function LegalTextScreen({ route }: RouteProps<'LegalText'>): ReactElement {
  const { kind, orderId } = route.params;
  const { t } = useWords();
  const current = shopInfoApi.useShopInfoQuery(orderId ? skipToken : undefined);
  const asSold = ordersApi.useOrderTermsQuery(orderId || skipToken);
  const query = orderId ? asSold : current;
  const text = query.currentData?.[kind];
  const paragraphs = useMemo(() => (text ? [...text.split(/\n\s*\n/).entries()] : []), [text]);

  return (
    <ListScreen
      eyebrow={orderId ? t('orders.terms.asSold') : current.currentData?.name}
      title={t(`orders.terms.${kind}`)}
      items={paragraphs}
      keyOf={([position]) => String(position)}
      renderItem={([, paragraph]) => <Txt selectable>{paragraph}</Txt>}
      after={
        <Loaded<OrderTerms> query={query}>
          {() => !text && <Empty icon="document-text-outline" message={t('checkout.legal.none')} />}
        </Loaded>
      }
    />
  );
}
