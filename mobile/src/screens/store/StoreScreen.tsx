import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { storeInfoApi } from '../../api/storeInfo';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { LegalLinks } from '../../components/store/LegalLinks';
import { TwoColumns } from '../../components/ui/TwoColumns';
import { useWords } from '../../i18n/useWords';
import { useLayout } from '../../theme/layout';
import { AccountLinks } from './AccountLinks';
import { ContactDetails, hasContact, hasHours, WeekHours } from './StoreDetails';
import { Settings } from './Settings';
import { StoreBand } from './StoreBand';

export function StoreScreen(): ReactElement {
  const { t } = useWords();
  const { wide } = useLayout();
  const query = storeInfoApi.useStoreInfoQuery();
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
      {info && <LegalLinks heading={t('store.legal')} texts={info} />}
    </>
  );

  return (
    <Screen
      title={t('common.tabs.Store')}
      measure={wide && !nothingEntered ? 'wide' : 'narrow'}
      band={<StoreBand info={info} />}
      onRefresh={refetch}
    >
      {nothingEntered ? personal : <TwoColumns first={details} second={personal} />}
    </Screen>
  );
}
