import type { ReactNode } from 'react';
import { serverNow } from '../../api/serverClock';
import { useWords } from '../../i18n/useWords';
import { useFreshness, usePrice } from '../../store/priceHooks';
import { Banner } from '../ui/Marks';

/** Says when prices are delayed, offline or not published. It goes above every indicative price. */
export function FreshnessBanner(): ReactNode {
  const { t, format } = useWords();
  const freshness = useFreshness();
  const gram = usePrice('gram');
  if (freshness === 'live') return null;
  const lastUpdate = gram && t('notice.lastUpdate', { moment: format.moment(gram.updatedAt, serverNow()) });
  return <Banner mood="caution" title={t(`notice.${freshness}`)} message={lastUpdate} />;
}
