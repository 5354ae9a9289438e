import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { alarmsApi, unseenIds } from '../../api/alarms';
import { IconButton } from '../../components/ui/IconButton';
import { useWords } from '../../i18n/useWords';
import { useSignInFirst } from '../../session/useSignInFirst';
import { useUser } from '../../store/hooks';

/** Counts the fired alarms that the user has not seen yet. */
export function AlarmsButton(): ReactElement {
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const { currentData: alarms } = alarmsApi.useAlarmsQuery(undefined, { skip: !useUser() });
  return (
    <IconButton
      icon="notifications-outline"
      label={useWords().t('prices.alarms')}
      badge={unseenIds(alarms).length}
      onPress={() => signInFirst(() => navigation.navigate('Alarms'))}
    />
  );
}
