import type { Role } from '@gold-shop/core/accounts/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { Screen } from '../components/Screen';
import { Empty } from '../components/ui/Empty';
import { useWords } from '../i18n/useWords';
import { useUser } from '../store/hooks';

function NoEntry({ isVisitor }: { isVisitor: boolean }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Screen title={t(isVisitor ? 'signIn.eyebrow' : 'common.staff')}>
      <Empty
        icon="lock-closed-outline"
        message={t(isVisitor ? 'signIn.needed' : 'errors.forbidden')}
        action={
          isVisitor ? { label: t('signIn.title'), onPress: () => navigation.navigate('SignIn') } : undefined
        }
      />
    </Screen>
  );
}

/** A screen that needs an account, however it was reached. Another user gets it afresh. */
export function guarded<Props extends object>(role: Role, Inner: ComponentType<Props>): ComponentType<Props> {
  return function Guarded(props: Props): ReactElement {
    const user = useUser();
    if (!user || (role === 'staff' && user.role !== 'staff')) return <NoEntry isVisitor={!user} />;
    return <Inner key={user.userId} {...props} />;
  };
}
