import type { Language } from '../common/language';

export const BUILT_IN_NOTICE: Record<Language, string> = {
  tr: 'Fiyatlar yalnızca bilgi amaçlıdır. Mağaza içi indirim ve kampanyalar ayrıca sunulur.',
  en: 'Prices are for information only. In-store discounts and campaigns are offered separately.',
};

// Zero-width and filler characters would make a notice that is set but shows nothing.
const INVISIBLE = /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164\ufeff]/g;

/** The shop's own wording, or the built-in one where that is blank or not loaded yet. */
export function noticeText(shopText: string | undefined, language: Language): string {
  return shopText?.replace(INVISIBLE, '') ? shopText.trim() : BUILT_IN_NOTICE[language];
}
