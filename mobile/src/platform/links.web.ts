import { openURL } from 'expo-linking';

/** A web page opens in a tab of its own; in this one it would replace the app. */
export async function openOutside(url: string): Promise<void> {
  if (!url.startsWith('http')) return void (await openURL(url));
  const tab = window.open(url, '_blank');
  if (!tab) throw new Error('The browser blocked the new tab');
  tab.opener = null;
}
