import type { ReactElement } from 'react';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { Txt } from '../../../components/ui/Txt';
import { useBoardStatus } from '../useBoardState';

export function ShopStatus(): ReactElement {
  const { shopName, live, status } = useBoardStatus();
  return (
    <Column>
      <Txt variant="eyebrow" tone="secondary" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {shopName}
      </Txt>
      <Row gap="xs">
        <Icon name="ellipse" size={8} tone={live ? 'up' : 'caution'} />
        <Txt variant="note" maxFontSizeMultiplier={1.3} style={{ flexShrink: 1 }}>
          {status}
        </Txt>
      </Row>
    </Column>
  );
}
