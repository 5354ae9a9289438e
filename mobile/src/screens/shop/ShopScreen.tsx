import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { shopInfoApi } from '../../api/shopInfo';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { LegalLinks } from '../../components/shop/LegalLinks';
import { TwoColumns } from '../../components/ui/TwoColumns';
import { useWords } from '../../i18n/useWords';
import { useLayout } from '../../theme/layout';
import { AccountLinks } from './AccountLinks';
import { Settings } from './Settings';
import { ShopBand } from './ShopBand';
import { ContactDetails, hasContact, hasHours, WeekHours } from './ShopDetails';

export function ShopScreen(): ReactElement {
  const { t } = useWords();
  const { wide } = useLayout();
  const query = shopInfoApi.useShopInfoQuery();
  const { currentData: info, refetch } = query;
  // A tab stays mounted, and nobody should send money to an IBAN that has since been changed.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const nothingEntered = info !== undefined && !hasContact(info) && !hasHours(info.hours);
  const details = (
    <Loaded query={query}>
      {(loaded) => (
        <>
          <ContactDetails info={loaded} />
          <WeekHours hours={loaded.hours} />
        </>
      )}
    </Loaded>
  );
  // These need nothing from the shop, so they work while it cannot be reached.
  const personal = (
    <>
      <Settings />
      <AccountLinks />
      {info && <LegalLinks heading={t('shop.legal')} texts={info} />}
    </>
  );

  return (
    <Screen
      title={t('common.tabs.Store')}
      measure={wide && !nothingEntered ? 'wide' : 'narrow'}
      band={<ShopBand />}
      onRefresh={refetch}
    >
      {nothingEntered ? personal : <TwoColumns first={details} second={personal} />}
    </Screen>
  );
}
