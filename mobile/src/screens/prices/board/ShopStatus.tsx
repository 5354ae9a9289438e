import type { ReactElement } from 'react';
import { useAge } from '../../../components/notice/useAge';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { Txt } from '../../../components/ui/Txt';
import { useWords } from '../../../i18n/useWords';
import { useFreshness, usePrice, useShopFacts } from '../../../store/priceHooks';
import { useBoardState } from '../useBoardState';

/** Whose prices these are, and how fresh. */
export function ShopStatus(): ReactElement {
  const { t } = useWords();
  const shopName = useShopFacts()?.name || t('common.appName');
  const freshness = useFreshness();
  const state = useBoardState() === 'awaited' ? 'connecting' : freshness;
  const { moment } = useAge(usePrice('gram')?.updatedAt);

  return (
    <Column>
      <Txt variant="eyebrow" tone="secondary" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {shopName}
      </Txt>
      <Row gap="xs">
        <Icon name="ellipse" size={8} tone={state === 'live' ? 'up' : 'caution'} />
        <Txt variant="note" maxFontSizeMultiplier={1.3} style={{ flexShrink: 1 }}>
          {[t(`prices.states.${state}`), moment].filter(Boolean).join(' · ')}
        </Txt>
      </Row>
    </Column>
  );
}
