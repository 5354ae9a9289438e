import type { SystemLook } from './appearance';

export function applySystemLook({ theme, language }: SystemLook): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  document.documentElement.lang = language;
}
