import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOpeningText } from '../../components/shop/useOpeningText';
import { Button } from '../../components/ui/Button';
import { Banner } from '../../components/ui/Marks';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { ServerStep } from './ServerSetupSheet';
import type { StaffStop } from './useStaffStops';

interface StopBannerProps {
  stop: StaffStop;
  feedSilent: boolean;
  onExplain(step: ServerStep): void;
}

/** One reason why the shop is not selling, with the action that ends it. */
export function StopBanner({ stop, feedSilent, onExplain }: StopBannerProps): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const opening = useOpeningText();

  const fix = (): void => {
    if (stop === 'payments_off') onExplain('bank');
    else if (stop === 'bank_down') navigation.navigate('StaffOrders', { queue: 'pending_payment' });
    else navigation.navigate(stop === 'shop_closed' ? 'ShopEdit' : 'PricePublish');
  };

  return (
    <Banner
      mood={stop === 'sales_paused' || stop === 'shop_closed' ? 'link' : 'caution'}
      title={t(`shop.staff.stops.${stop}.title`)}
      message={t(
        stop === 'prices_delayed' && feedSilent ? 'shop.staff.feedSilent' : `shop.staff.stops.${stop}.body`,
      )}
    >
      {stop === 'shop_closed' && opening && <Txt variant="strong">{opening.next}</Txt>}
      {stop !== 'sales_paused' && (
        <Button kind="link" icon="arrow-forward" label={t(`shop.staff.stops.${stop}.action`)} onPress={fix} />
      )}
    </Banner>
  );
}
