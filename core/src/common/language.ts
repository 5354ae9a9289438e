export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DECIMAL_MARK: Record<Language, string> = { tr: ',', en: '.' };

/** Capitals by the app's language; the engine's own casing follows the phone's instead. */
export function toCapitals(text: string, language: Language): string {
  return (language === 'tr' ? text.replace(/i/g, 'İ') : text).toUpperCase();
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
