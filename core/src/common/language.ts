export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DECIMAL_MARK: Record<Language, string> = { tr: ',', en: '.' };

const TURKISH_LETTER = /[çğıöşüÇĞİÖŞÜ]/;
const TRADE_WORD = /kuyum|sarraf|bilezik|kolye|zincir|ziynet|cumhuriyet/i;

/**
 * Capitals by the app's language; the engine's own casing follows the phone's instead.
 * A Turkish name keeps its dotted İ in English too, alone or between the dots of a list.
 */
export function toCapitals(text: string, language: Language): string {
  const dotted = (part: string): string =>
    language === 'tr' || TURKISH_LETTER.test(part) || TRADE_WORD.test(part) ? part.replace(/i/g, 'İ') : part;
  return text.replace(/[^·]+/g, dotted).toUpperCase();
}

/** Drops case and accents, so that "ceyrek altin" and "ÇEYREK ALTIN" both match "Çeyrek Altın". */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/\s+/g, ' ')
    .trim();
}
