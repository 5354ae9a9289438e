import type { SavedListener } from './otherTabs';

export function onSavedByOtherTab(listener: SavedListener): void {
  window.addEventListener('storage', ({ key, newValue }) => key && newValue && listener(key, newValue));
}
