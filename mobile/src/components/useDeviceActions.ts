import { setStringAsync } from 'expo-clipboard';
import { useWords } from '../i18n/useWords';
import { openOutside } from '../platform/links';
import { usePrompts } from './Prompts';

interface DeviceActions {
  copy(text: string): void;
  /** Dial, chat and map links. One that cannot open says so. */
  openLink(url: string): void;
}

export function useDeviceActions(): DeviceActions {
  const { t } = useWords();
  const { toast } = usePrompts();
  const report = (copied: boolean): void =>
    toast(t(copied ? 'common.copied' : 'common.copyFailed'), { failed: !copied });
  return {
    copy: (text) => void setStringAsync(text).then(report, () => report(false)),
    openLink: (url) => void openOutside(url).catch(() => toast(t('common.linkFailed'), { failed: true })),
  };
}
