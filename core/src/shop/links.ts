/** `phone` is in international form, as the store keeps it. */
export function whatsappChatUrl(phone: string, message?: string): string {
  const chat = `https://wa.me/${phone.replace(/\D/g, '')}`;
  return message ? `${chat}?text=${encodeURIComponent(message)}` : chat;
}

export function dialUrl(phone: string): string {
  // A nationwide 444 number is dialled without any prefix.
  return `tel:${phone.replace(/[^+\d]/g, '').replace(/^\+90(?=444\d{4}$)/, '')}`;
}

const MAP_SEARCH: Record<string, string> = { ios: 'https://maps.apple.com/?q=', android: 'geo:0,0?q=' };
const BROWSER_MAP_SEARCH = 'https://www.google.com/maps/search/?api=1&query=';

/** Opens the maps app of `platform` on an address. */
export function mapSearchUrl(address: string, platform: string): string {
  // Android reads text in brackets as the label of a pin.
  const query = address.replace(/[\s()]+/g, ' ').trim();
  return (MAP_SEARCH[platform] ?? BROWSER_MAP_SEARCH) + encodeURIComponent(query);
}
