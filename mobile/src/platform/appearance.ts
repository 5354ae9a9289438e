import type { Profile } from '@gold-shop/core/accounts/schemas';
import type { Language } from '@gold-shop/core/common/language';
import { Appearance } from 'react-native';

export interface SystemLook {
  theme: Profile['theme'];
  language: Language;
}

/** Makes keyboards, pickers and other system parts follow the app's own choice. */
export function applySystemLook({ theme }: SystemLook): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
