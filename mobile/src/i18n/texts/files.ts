import type { Texts } from '../pairs';

export const files = {
  products: {
    title: ['Ürün tablosu', 'Product spreadsheet'],
  },
} satisfies Texts;
