import { noticeText } from '@gold-shop/core/prices/notice';
import { useWords } from '../../i18n/useWords';
import { useAppSelector } from '../../store/hooks';

/** The shop's notice, which travels and is cached with the prices. It is never empty. */
export function useNoticeText(): string {
  const { language } = useWords();
  return useAppSelector((state) => noticeText(state.prices.board?.notice[language], language));
}
