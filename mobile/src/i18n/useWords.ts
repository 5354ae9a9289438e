import { formatterFor, type Formatter } from '@gold-shop/core/common/format';
import type { Language } from '@gold-shop/core/common/language';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { i18n } from './i18n';

export interface Words {
  t: TFunction;
  language: Language;
  format: Formatter;
}

/** Texts, figures and dates in the app's language. */
export function useWords(): Words {
  const { t } = useTranslation(undefined, { i18n });
  const language = i18n.language === 'tr' ? 'tr' : 'en';
  return { t, language, format: formatterFor(language) };
}
