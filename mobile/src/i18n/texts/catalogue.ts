import type { Texts } from '../pairs';

export const catalogue = {
  categories: {
    bracelet: ['Bilezik', 'Bracelets'],
    adornment: ['Ziynet', 'Adornment gold'],
    packaged_gram: ['Paketli gram', 'Packaged gram'],
    jewellery: ['Takı', 'Jewellery'],
  },
} satisfies Texts;
