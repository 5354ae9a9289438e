import { alarmNotice } from '@gold-shop/core/alarms/alarmText';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { serverNow } from '../api/serverClock';
import { shopApi } from '../api/shopApi';
import { usePrompts } from '../components/Prompts';
import { useWords } from '../i18n/useWords';
import { notifier } from '../platform/notifier';
import type { PriceLink } from '../platform/notifierTypes';
import { useForeground } from '../platform/useForeground';
import { useAppDispatch, useAppSelector, useRestored, useUser } from '../store/hooks';
import { pushChannel } from './pushChannel';
import { useInboxDrain } from './useInboxDrain';

/** Lives as long as one session. */
function Receiver({ openPrice }: { openPrice(link: PriceLink): void }): null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { t, language } = useWords();
  const { toast } = usePrompts();
  const inFront = useForeground();
  useInboxDrain();

  useEffect(() => {
    if (!inFront) return;
    return pushChannel.onMessage((unannounced) => {
      dispatch(shopApi.util.invalidateTags(['Alarms']));
      const [first, second] = unannounced;
      if (!first) return;
      const { title, body } = alarmNotice(first, language, serverNow());
      toast(second ? t('alarms.severalFired', { fired: unannounced.length }) : `${title}. ${body}`, {
        action: {
          label: t('alarms.view'),
          onPress: () => (second ? navigation.navigate('Alarms') : openPrice(first)),
        },
      });
    });
  }, [dispatch, inFront, language, navigation, openPrice, t, toast]);

  return null;
}

/** Receives the signed-in user's alarms, and opens the price behind a tapped notification. */
export function AlarmListener(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const expired = useAppSelector((state) => state.session.expired);
  const isVisitor = useRestored('session') && !user;

  const openPrice = useCallback(
    ({ itemId, currency }: PriceLink) =>
      navigation.dispatch(StackActions.push('PriceDetail', { itemId, currency })),
    [navigation],
  );
  useEffect(() => notifier.onTap(openPrice), [openPrice]);

  useEffect(() => {
    // Covers sign-out, deletion and a reinstall. A failure is tried again at the next launch or sign-in.
    if (isVisitor) pushChannel.unregister().catch(() => {});
  }, [isVisitor]);

  return user && !expired ? <Receiver key={user.userId} openPrice={openPrice} /> : null;
}
