import type { StoreInfo } from '@gold-shop/core/api/store';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { storeInfoApi } from '../../api/storeInfo';
import { FormText } from '../../components/form/FormFields';
import { FailureBanner, Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Section } from '../../components/ui/Section';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { ContactFields } from './ContactFields';
import { HoursFields } from './HoursFields';
import { NoticeFields } from './NoticeFields';
import { OtherEdits } from './OtherEdits';
import { useStoreForm } from './useStoreForm';

function StoreEditor({ info, ...titles }: { info: StoreInfo; eyebrow: string; title: string }): ReactElement {
  const { t } = useWords();
  const { form, save, saving, error, otherEdits } = useStoreForm(info);
  const scroller = useRef<ScrollView>(null);

  useEffect(() => {
    if (otherEdits.length > 0) scroller.current?.scrollTo({ y: 0 });
  }, [otherEdits]);

  return (
    <Screen
      {...titles}
      scrollRef={scroller}
      band={<Txt tone="secondary">{t('store.edit.blankIsHidden')}</Txt>}
      footer={
        <PinnedBar note={<FailureBanner error={error} />}>
          <Button label={t('common.save')} busy={saving} onPress={save} />
        </PinnedBar>
      }
    >
      <OtherEdits edits={otherEdits} />
      <ContactFields form={form} />
      <HoursFields form={form} />
      <NoticeFields form={form} />
      <Section title={t('store.legal')}>
        {(['saleTerms', 'privacyNotice'] as const).map((name) => (
          <FormText
            key={name}
            control={form.control}
            name={name}
            label={t(`store.fields.${name}`)}
            placeholder={t('store.edit.pasteLegal')}
            multiline
            style={{ minHeight: 184 }}
          />
        ))}
      </Section>
    </Screen>
  );
}

export function StoreEditScreen(): ReactElement {
  const { t } = useWords();
  const query = storeInfoApi.useStoreInfoQuery();
  const titles = { eyebrow: t('common.staff'), title: t('store.edit.title') };
  if (query.currentData) return <StoreEditor info={query.currentData} {...titles} />;
  return (
    <Screen {...titles}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
