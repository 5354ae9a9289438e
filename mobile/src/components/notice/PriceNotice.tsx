import { useState, type ReactElement } from 'react';
import { TOUCH_TARGET } from '../../theme/metrics';
import { Touch } from '../ui/Touch';
import { NoticeLine } from './NoticeLine';
import { NoticeSheet } from './NoticeSheet';
import { useNoticeText } from './useNoticeText';

/** The information-only notice. It goes under every indicative price. */
export function PriceNotice(): ReactElement {
  const text = useNoticeText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch onPress={() => setOpen(true)} style={{ minHeight: TOUCH_TARGET }}>
        <NoticeLine text={text} />
      </Touch>
      {open && <NoticeSheet onClose={() => setOpen(false)} />}
    </>
  );
}
