import type { ReactElement } from 'react';
import { NoticeLine } from './NoticeLine';
import { NoticeOpener, useShortNotice } from './ShortNotice';
import { useNoticeText } from './useNoticeText';

/** The information-only notice. It goes under every indicative price, and puts its short form on the band. */
export function PriceNotice(): ReactElement {
  useShortNotice();
  return (
    <NoticeOpener>
      <NoticeLine text={useNoticeText()} />
    </NoticeOpener>
  );
}
