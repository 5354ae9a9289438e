import { conditionOf } from '@gold-shop/core/alarms/alarmRules';
import type { Alarm, AlarmCondition } from '@gold-shop/core/alarms/schemas';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { alarmsApi, conflictingAlarm } from '../../api/alarms';
import { raiseSignal } from '../../api/liveSignals';
import { useLeaveGuard, useLeaveQuestion } from '../../components/form/useLeaveGuard';
import { FreshnessBanner } from '../../components/notice/FreshnessBanner';
import { PriceNotice } from '../../components/notice/PriceNotice';
import { usePrompts } from '../../components/Prompts';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Panel } from '../../components/ui/Panel';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { askPermissionOnce } from '../../push/permission';
import type { RouteProps } from '../../routes';
import { useRowNames } from '../../store/priceHooks';
import { LivePrice } from './LivePrice';
import { RefusalBanner } from './RefusalBanner';
import { SideField } from './SideField';
import { Standing } from './Standing';
import { TargetFields } from './TargetFields';
import { useAlarmForm, type AlarmDraft } from './useAlarmForm';
import { useStandingRefusal } from './useStandingRefusal';
import { WatchedFields } from './WatchedFields';
import { sentenceText } from './wording';

export function AlarmEditor({ initial, existing }: { initial: AlarmDraft; existing?: Alarm }): ReactElement {
  const words = useWords();
  const nameOf = useRowNames();
  const { t } = words;
  const navigation = useNavigation<RouteProps<'AlarmEdit'>['navigation']>();
  const askToLeave = useLeaveQuestion();
  const { confirm, toast } = usePrompts();
  const alarmForm = useAlarmForm(initial);
  const { form, draft, complete, mergeWith } = alarmForm;
  const [createAlarm] = alarmsApi.useCreateAlarmMutation();
  const [changeAlarm] = alarmsApi.useChangeAlarmMutation();
  const [deleteAlarm, deletion] = alarmsApi.useDeleteAlarmMutation();
  const [lastError, setError] = useState<unknown>();
  const error = useStandingRefusal(lastError);
  const [finished, setFinished] = useState(false);
  const { isDirty, isSubmitting } = form.formState;
  const busy = isSubmitting || deletion.isLoading || finished;
  const isOnTop = useIsFocused();

  useLeaveGuard(isDirty && !finished);
  useEffect(() => {
    // The list shows the alarm, and says so if this device cannot notify.
    if (finished && isOnTop) navigation.popTo('Alarms');
  }, [finished, isOnTop, navigation]);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => setError(undefined) }),
    [form],
  );

  const settle = (refusal: unknown, done: string): void => {
    setError(refusal);
    if (refusal) return;
    toast(done);
    setFinished(true);
  };
  const save = (over?: { id: string; from: AlarmCondition }): Promise<void> =>
    form.handleSubmit(async (condition) => {
      Keyboard.dismiss();
      const alarm = { ...condition, active: true };
      const reply = await (over ? changeAlarm({ ...over, ...alarm }) : createAlarm(alarm));
      const current = conflictingAlarm(reply.error);
      if (current && current.id === existing?.id) mergeWith(conditionOf(current));
      settle(reply.error, t('alarms.edit.saved'));
      if (reply.error) return;
      // Binds a device that was offline at launch, before the user closes the app.
      raiseSignal('inbox');
      // The alarm is saved whatever the answer, and the list's banner offers the question again.
      askPermissionOnce().catch(() => {});
    })();
  const askAndDelete = async (alarm: Alarm): Promise<void> => {
    const agreed = await confirm({
      title: t('alarms.edit.deleteQuestion'),
      body: sentenceText(words, alarm, nameOf(alarm.itemId)),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) settle((await deleteAlarm(alarm.id)).error, t('alarms.edit.deleted'));
  };
  const openTwin = async ({ id }: Alarm): Promise<void> => {
    if (await askToLeave()) navigation.setParams({ alarmId: id });
  };
  const replaceTwin = (twin: Alarm): Promise<void> => save({ id: twin.id, from: conditionOf(twin) });

  const note = error ? (
    <RefusalBanner error={error} onOpenTwin={openTwin} onReplaceTwin={existing ? undefined : replaceTwin} />
  ) : (
    <Standing {...alarmForm} />
  );
  return (
    <Screen
      title={t(existing ? 'alarms.edit.title' : 'alarms.add')}
      actions={
        existing && (
          <IconButton
            icon="trash-outline"
            label={t('alarms.edit.delete')}
            disabled={busy}
            onPress={() => askAndDelete(existing)}
          />
        )
      }
      band={<LivePrice watched={draft} />}
      footer={
        <PinnedBar note={note}>
          <Button
            label={t(existing?.active === false ? 'alarms.edit.saveAndEnable' : 'common.save')}
            busy={busy}
            onPress={() =>
              save(existing && { id: existing.id, from: form.formState.defaultValues as AlarmCondition })
            }
          />
        </PinnedBar>
      }
    >
      <FreshnessBanner />
      <Column gap="md">
        <WatchedFields {...alarmForm} />
        <TargetFields {...alarmForm} />
        <SideField {...alarmForm} />
        <Panel>
          {complete && <Txt variant="strong">{sentenceText(words, complete, nameOf(complete.itemId))}</Txt>}
          <Txt variant="note" tone="secondary">
            {t('alarms.edit.firesOnce')}
          </Txt>
        </Panel>
      </Column>
      <PriceNotice />
    </Screen>
  );
}
