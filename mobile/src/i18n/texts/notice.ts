import type { Texts } from '../pairs';

export const notice = {
  open: ['Fiyatlar hakkında', 'About these prices'],
  delayed: ['Fiyatlar gecikmeli', 'Prices delayed'],
  offline: ['Çevrim dışı', 'Offline'],
  unpublished: ['Henüz fiyat yayımlanmadı', 'No prices published yet'],
  lastUpdate: ['Son güncelleme: {{moment}}', 'Last updated {{moment}}'],
} satisfies Texts;
