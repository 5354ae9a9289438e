import { dialUrl, whatsappChatUrl } from '@gold-shop/core/shop/links';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { useShopInfo } from '../../store/shopInfo';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { useDeviceActions } from '../useDeviceActions';

interface ContactProps {
  /** For use inside a banner. */
  asLinks?: boolean;
  /** What the WhatsApp chat starts with. */
  message?: string;
}

/** Call and WhatsApp, as far as the shop has entered them. */
export function ContactButtons({ asLinks, message }: ContactProps): ReactNode {
  const { t } = useWords();
  const { openLink } = useDeviceActions();
  const info = useShopInfo();
  const [phone, whatsapp] = [info?.phones[0], info?.whatsapp];
  if (!phone && !whatsapp) return null;
  const style = !asLinks && styles.wide;
  return (
    <Row wrap gap={asLinks ? 'lg' : 'md'}>
      {phone ? (
        <Button
          small
          kind={asLinks ? 'link' : 'fill'}
          icon="call-outline"
          label={t('shop.call')}
          onPress={() => openLink(dialUrl(phone))}
          style={style}
        />
      ) : null}
      {whatsapp ? (
        <Button
          small
          kind={asLinks ? 'link' : 'outline'}
          icon="logo-whatsapp"
          label={t('shop.fields.whatsapp')}
          onPress={() => openLink(whatsappChatUrl(whatsapp, message))}
          style={style}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1, flexBasis: 136, maxWidth: 260 } });
