import { whatsappChatUrl } from '@gold-shop/core/shop/links';
import type { ReactNode } from 'react';
import { shopInfoApi } from '../../../api/shopInfo';
import { sizeText } from '../../../components/product/productWords';
import { Button } from '../../../components/ui/Button';
import { useDeviceActions } from '../../../components/useDeviceActions';
import { useWords } from '../../../i18n/useWords';

/** Opens a chat with the product and size filled in. Nothing while the shop has given no WhatsApp number. */
export function AskTheShop({ name, sizeMm }: { name: string; sizeMm: number | null }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { openLink } = useDeviceActions();
  const phone = shopInfoApi.useShopInfoQuery().data?.whatsapp;
  if (!phone) return null;
  const message =
    sizeMm === null
      ? t('catalogue.guide.askForHelp', { name })
      : t('catalogue.guide.askAboutSize', { name, size: sizeText(words, sizeMm) });
  return (
    <Button
      small
      kind="outline"
      icon="logo-whatsapp"
      label={t('catalogue.guide.ask')}
      onPress={() => openLink(whatsappChatUrl(phone, message))}
    />
  );
}
