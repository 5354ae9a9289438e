import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkRow } from '../../components/ui/LedgerRows';
import { Ledger } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { useWords } from '../../i18n/useWords';
import { useSignInFirst } from '../../session/useSignInFirst';
import { useUser } from '../../store/hooks';

const PRIVATE_LISTS = [
  { route: 'Alarms', icon: 'notifications-outline' },
  { route: 'Favourites', icon: 'heart-outline' },
  { route: 'Orders', icon: 'receipt-outline' },
] as const;

export function AccountLinks(): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const user = useUser();
  // Once signed in, orders are among the shortcuts at the top.
  const lists = PRIVATE_LISTS.filter(({ route }) => !user || route !== 'Orders');
  return (
    <Section eyebrow={t('shop.account.title')}>
      <Ledger>
        {user ? (
          <LinkRow
            icon="person-outline"
            label={t('shop.account.mine')}
            note={user.email}
            onPress={() => navigation.navigate('Account')}
          />
        ) : (
          <LinkRow
            icon="log-in-outline"
            label={t('signIn.title')}
            note={t('shop.account.why')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {lists.map(({ route, icon }) => (
          <LinkRow
            key={route}
            icon={icon}
            label={t(`shop.account.${route}`)}
            onPress={() => signInFirst(() => navigation.navigate(route))}
          />
        ))}
      </Ledger>
    </Section>
  );
}
