import { useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { IconButton } from '../ui/IconButton';
import { NoticeSheet } from './NoticeSheet';

/** Opens the notice from the band, where it can be reached without scrolling. */
export function NoticeButton(): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="information-circle-outline" label={t('notice.open')} onPress={() => setOpen(true)} />
      {open && <NoticeSheet onClose={() => setOpen(false)} />}
    </>
  );
}
