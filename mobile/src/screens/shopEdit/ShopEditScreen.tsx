import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import type { ReactElement } from 'react';
import { shopInfoApi } from '../../api/shopInfo';
import { FormText } from '../../components/form/FormFields';
import { FailureBanner, Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { PinnedBar } from '../../components/ui/PinnedBar';
import { Section } from '../../components/ui/Section';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { RouteProps } from '../../routes';
import { ClosedDaysFields } from './ClosedDaysFields';
import { ContactFields } from './ContactFields';
import { HoursFields } from './HoursFields';
import { NoticeFields } from './NoticeFields';
import { OtherEdits } from './OtherEdits';
import { SalesFields } from './SalesFields';
import { SellerFields } from './SellerFields';
import { useShopForm } from './useShopForm';

interface EditorProps {
  info: ShopInfo;
  /** The field that the form opens at. */
  focus?: 'saleTerms';
  eyebrow: string;
  title: string;
}

function ShopEditor({ info, focus, ...titles }: EditorProps): ReactElement {
  const { t } = useWords();
  const { form, save, saving, error, conflict, scrollRef } = useShopForm(info);

  return (
    <Screen
      {...titles}
      scrollRef={scrollRef}
      band={<Txt tone="secondary">{t('shop.edit.blankIsHidden')}</Txt>}
      footer={
        <PinnedBar note={<FailureBanner error={error} />}>
          <Button label={t('common.save')} busy={saving} onPress={save} />
        </PinnedBar>
      }
    >
      {conflict && <OtherEdits conflict={conflict} />}
      <ContactFields form={form} />
      <HoursFields form={form} />
      <ClosedDaysFields form={form} />
      <SalesFields form={form} />
      <SellerFields form={form} />
      <NoticeFields form={form} />
      <Section title={t('shop.legal')}>
        {(['saleTerms', 'privacyNotice'] as const).map((name) => (
          <FormText
            key={name}
            control={form.control}
            name={name}
            label={t(`shop.fields.${name}`)}
            placeholder={t('shop.edit.pasteLegal')}
            multiline
            autoFocus={name === focus}
            style={{ minHeight: 184 }}
          />
        ))}
      </Section>
    </Screen>
  );
}

export function ShopEditScreen({ route }: RouteProps<'ShopEdit'>): ReactElement {
  const { t } = useWords();
  const query = shopInfoApi.useShopInfoQuery();
  const titles = { eyebrow: t('common.staff'), title: t('shop.edit.title') };
  if (query.currentData)
    return <ShopEditor info={query.currentData} focus={route.params?.focus} {...titles} />;
  return (
    <Screen {...titles}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
