import type { ReactElement } from 'react';
import { ContactButtons } from '../../components/shop/ContactButtons';
import { useOpeningText } from '../../components/shop/useOpeningText';
import { Tag } from '../../components/ui/Marks';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useShopFacts } from '../../store/priceHooks';
import { useShopInfo } from '../../store/shopInfo';

/** The shop's name, whether it is open, and the two quickest ways to reach it. */
export function ShopBand(): ReactElement {
  const { t } = useWords();
  const opening = useOpeningText();
  const cachedName = useShopFacts()?.name;
  const name = useShopInfo()?.name ?? cachedName;

  return (
    <Column gap="lg">
      <Column gap="sm">
        {name ? <Txt variant="lead">{name}</Txt> : null}
        {opening && (
          <Row wrap>
            <Tag
              mood={opening.open ? 'up' : 'caution'}
              icon={opening.open ? 'sunny-outline' : 'moon-outline'}
              label={t(opening.open ? 'shop.openNow' : 'shop.closedNow')}
            />
            <Txt variant="note" tone="secondary">
              {opening.next}
            </Txt>
          </Row>
        )}
      </Column>
      <ContactButtons />
    </Column>
  );
}
