import { dialUrl, whatsappChatUrl } from '@gold-shop/core/shop/links';
import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpeningText } from '../../components/shop/useOpeningText';
import { Button } from '../../components/ui/Button';
import { Tag } from '../../components/ui/Marks';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useDeviceActions } from '../../components/useDeviceActions';
import { useWords } from '../../i18n/useWords';
import { useShopFacts } from '../../store/priceHooks';

/** The shop's name, whether it is open, and the two quickest ways to reach it. */
export function ShopBand({ info }: { info: ShopInfo | undefined }): ReactElement {
  const { t } = useWords();
  const { openLink } = useDeviceActions();
  const opening = useOpeningText(info?.hours);
  const cachedName = useShopFacts()?.name;
  const [name, phone, whatsapp] = [info?.name ?? cachedName, info?.phones[0], info?.whatsapp];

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
      {phone || whatsapp ? (
        <Row wrap gap="md">
          {phone ? (
            <Button
              small
              icon="call-outline"
              label={t('shop.call')}
              onPress={() => openLink(dialUrl(phone))}
              style={styles.action}
            />
          ) : null}
          {whatsapp ? (
            <Button
              small
              kind="outline"
              icon="logo-whatsapp"
              label={t('shop.fields.whatsapp')}
              onPress={() => openLink(whatsappChatUrl(whatsapp))}
              style={styles.action}
            />
          ) : null}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 136, maxWidth: 260 } });
