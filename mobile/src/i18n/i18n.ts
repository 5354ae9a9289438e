import type { Language } from '@gold-shop/core/common/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { pickLanguage, type InOneLanguage } from './pairs';
import { account } from './texts/account';
import { alarms } from './texts/alarms';
import { catalogue } from './texts/catalogue';
import { checkout } from './texts/checkout';
import { common } from './texts/common';
import { errors } from './texts/errors';
import { files } from './texts/files';
import { notice } from './texts/notice';
import { orders } from './texts/orders';
import { prices } from './texts/prices';
import { problems } from './texts/problems';
import { productEdit } from './texts/productEdit';
import { publish } from './texts/publish';
import { shop } from './texts/shop';
import { signIn } from './texts/signIn';
import { tools } from './texts/tools';

const TEXTS = {
  common,
  problems,
  errors,
  notice,
  signIn,
  prices,
  publish,
  alarms,
  catalogue,
  productEdit,
  checkout,
  orders,
  tools,
  shop,
  account,
  files,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: InOneLanguage<typeof TEXTS> };
  }
}

export function phoneLanguage(): Language {
  return getLocales()[0].languageCode === 'tr' ? 'tr' : 'en';
}

// Texts take no `count`: i18next's plurals need Intl.PluralRules, which Hermes lacks.
export const i18n = createInstance({
  lng: phoneLanguage(),
  resources: { tr: { translation: pickLanguage(TEXTS, 0) }, en: { translation: pickLanguage(TEXTS, 1) } },
  initAsync: false,
  // React writes text as text already.
  interpolation: { escapeValue: false },
});
void i18n.use(initReactI18next).init();
