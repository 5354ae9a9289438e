import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Ledger } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { useLastUpdate } from './useLastUpdate';
import { useNoticeText } from './useNoticeText';

const POINTS = [
  ['binding', 'lock-closed-outline'],
  ['sides', 'swap-horizontal-outline'],
  ['derived', 'time-outline'],
  ['campaigns', 'pricetag-outline'],
  ['advice', 'analytics-outline'],
] as const;

/** What the figures mean, how old they are, and which one binds the shop. */
export function NoticeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const notice = useNoticeText();
  const lastUpdate = useLastUpdate() ?? t('notice.unpublished');
  const openShopTab = (): void => {
    onClose();
    navigation.navigate('Tabs', { screen: 'Store' }, { pop: true });
  };

  return (
    <Sheet title={t('notice.open')} onClose={onClose}>
      <Txt variant="value">{notice}</Txt>
      <Ledger>
        {POINTS.map(([point, icon]) => (
          <Row
            key={point}
            accessible
            gap="md"
            align="flex-start"
            style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md }}
          >
            <Icon name={icon} tone="link" />
            <Column grow>
              <Txt variant="strong">{t(`notice.points.${point}.title`)}</Txt>
              <Txt variant="note" tone="secondary">
                {t(`notice.points.${point}.body`)}
              </Txt>
              {point === 'derived' && <Txt variant="label">{lastUpdate}</Txt>}
            </Column>
          </Row>
        ))}
      </Ledger>
      <Button
        kind="outline"
        small
        icon="storefront-outline"
        label={t('notice.askShop')}
        onPress={openShopTab}
      />
    </Sheet>
  );
}
