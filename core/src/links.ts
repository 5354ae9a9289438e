/** `phone` is in international form, as the store keeps it. */
export function whatsappChatUrl(phone: string, message?: string): string {
  const chat = `https://wa.me/${phone.replace(/\D/g, '')}`;
  return message ? `${chat}?text=${encodeURIComponent(message)}` : chat;
}
