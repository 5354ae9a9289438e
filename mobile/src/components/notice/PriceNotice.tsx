import { noticeText } from '@gold-shop/core/notice';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** The information-only notice. It goes under every indicative price. */
export function PriceNotice(): ReactElement {
  const { language } = useWords();
  const shopText = useAppSelector((state) => state.prices.board?.notice[language]);
  return (
    <Row align="flex-start">
      <Icon name="information-circle-outline" size={18} tone="secondary" />
      <Txt variant="note" tone="secondary" style={{ flex: 1 }}>
        {noticeText(shopText, language)}
      </Txt>
    </Row>
  );
}
