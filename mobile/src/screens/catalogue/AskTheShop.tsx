import type { Product } from '@gold-shop/core/catalogue/schemas';
import { whatsappChatUrl } from '@gold-shop/core/shop/links';
import type { ReactNode } from 'react';
import { mmText, sizeText } from '../../components/product/productWords';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useDeviceActions } from '../../components/useDeviceActions';
import { useWords, type Words } from '../../i18n/useWords';
import { useShopInfo } from '../../store/shopInfo';

const nameWithCode = ({ name, code }: Product): string => (code ? `${name} (${code})` : name);

/** The first message of a chat about a piece. */
export function questionAbout(words: Words, product: Product, sizeMm?: number): string {
  const name = nameWithCode(product);
  return sizeMm === undefined
    ? words.t('catalogue.ask.aboutProduct', { name })
    : words.t('catalogue.ask.aboutSize', { name, size: sizeText(words, sizeMm) });
}

/** Undefined while the shop has given no WhatsApp number. */
function useChat(): ((message: string) => void) | undefined {
  const { openLink } = useDeviceActions();
  const phone = useShopInfo()?.whatsapp;
  return phone ? (message) => openLink(whatsappChatUrl(phone, message)) : undefined;
}

/** Opens a chat with the product and size filled in. */
export function AskTheShop({ product, sizeMm }: { product: Product; sizeMm?: number }): ReactNode {
  const words = useWords();
  const { t } = words;
  const chat = useChat();
  const message =
    sizeMm === undefined && product.sizes.length > 0
      ? t('catalogue.ask.forHelp', { name: nameWithCode(product) })
      : questionAbout(words, product, sizeMm);
  return (
    chat && (
      <Button
        small
        kind="outline"
        icon="logo-whatsapp"
        label={t('catalogue.ask.button')}
        onPress={() => chat(message)}
      />
    )
  );
}

/** A button for each sold-out size, which asks the shop about it. */
export function AskForSoldOut({ product }: { product: Product }): ReactNode {
  const words = useWords();
  const { t } = words;
  const chat = useChat();
  const diameters = product.sizes.flatMap((size) => (size.stock > 0 ? [] : size.innerDiameterMm));
  if (!chat || diameters.length === 0) return null;
  return (
    <Column gap="sm">
      <Txt variant="note" tone="secondary">
        {t('catalogue.ask.soldOut')}
      </Txt>
      <Row wrap>
        {diameters.map((mm) => (
          <Button
            key={mm}
            small
            kind="outline"
            icon="logo-whatsapp"
            label={mmText(words, mm)}
            spokenLabel={`${t('catalogue.ask.button')}: ${mmText(words, mm)}`}
            onPress={() => chat(questionAbout(words, product, mm))}
          />
        ))}
      </Row>
    </Column>
  );
}
