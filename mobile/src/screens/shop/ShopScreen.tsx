import { hasHours } from '@gold-shop/core/shop/openingHours';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { shopInfoApi } from '../../api/shopInfo';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { LegalLinks } from '../../components/shop/LegalLinks';
import { TwoColumns } from '../../components/ui/TwoColumns';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useShopInfo } from '../../store/shopInfo';
import { useLayout } from '../../theme/layout';
import { AccountLinks } from './AccountLinks';
import { Settings } from './Settings';
import { ShopBand } from './ShopBand';
import { ComingClosedDays, ContactDetails, hasContact, SellerDetails, WeekHours } from './ShopDetails';
import { Shortcuts } from './Shortcuts';

export function ShopScreen(): ReactElement {
  const { t } = useWords();
  const { wide } = useLayout();
  const query = shopInfoApi.useShopInfoQuery();
  const { refetch } = query;
  const info = useShopInfo();
  // A tab stays mounted, and nobody should send money to an IBAN that has since been changed.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const nothingEntered = info !== undefined && !hasContact(info) && !hasHours(info.hours);
  const details = (
    <>
      <Shortcuts />
      <Loaded query={{ ...query, currentData: info }}>
        {(loaded) => (
          <>
            {query.error && loaded.iban ? <Txt tone="secondary">{t('shop.savedCopy')}</Txt> : null}
            <ContactDetails info={loaded} />
            <WeekHours {...loaded} />
            <ComingClosedDays {...loaded} />
          </>
        )}
      </Loaded>
    </>
  );
  // These need nothing from the shop, so they work while it cannot be reached.
  const personal = (
    <>
      <Settings />
      <AccountLinks />
      {info && <LegalLinks heading={t('shop.legal')} texts={info} />}
      {info && <SellerDetails info={info} />}
    </>
  );

  return (
    <Screen
      title={t('common.tabs.Store')}
      measure={wide && !nothingEntered ? 'wide' : 'narrow'}
      band={<ShopBand />}
      onRefresh={refetch}
    >
      {nothingEntered ? (
        <>
          {details}
          {personal}
        </>
      ) : (
        <TwoColumns first={details} second={personal} />
      )}
    </Screen>
  );
}
