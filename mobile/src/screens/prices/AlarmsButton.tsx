import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/ui/IconButton';
import { useWords } from '../../i18n/useWords';
import { useSignInFirst } from '../../session/useSignInFirst';

export function AlarmsButton(): ReactElement {
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  return (
    <IconButton
      icon="notifications-outline"
      label={useWords().t('prices.alarms')}
      onPress={() => signInFirst(() => navigation.navigate('Alarms'))}
    />
  );
}
