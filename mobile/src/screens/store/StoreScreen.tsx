import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { storeInfoApi } from '../../api/storeInfo';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { useLayout } from '../../theme/layout';
import { AccountLinks } from './AccountLinks';
import { ContactDetails, LegalLinks, WeekHours } from './StoreDetails';
import { Settings } from './Settings';
import { StoreBand } from './StoreBand';

export function StoreScreen(): ReactElement {
  const { t } = useWords();
  const { wide } = useLayout();
  const query = storeInfoApi.useStoreInfoQuery();
  const { currentData: info, refetch } = query;
  // A tab stays mounted, and nobody should send money to an IBAN that has since been changed.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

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
      {info && <LegalLinks info={info} />}
    </>
  );

  return (
    <Screen
      title={t('common.tabs.Store')}
      measure={wide ? 'wide' : 'narrow'}
      band={<StoreBand info={info} />}
      onRefresh={refetch}
    >
      {wide ? (
        <Row gap="section" align="flex-start">
          <Column grow gap="xl">
            {details}
          </Column>
          <Column grow gap="xl">
            {personal}
          </Column>
        </Row>
      ) : (
        <>
          {details}
          {personal}
        </>
      )}
    </Screen>
  );
}
