import type { Language } from '@gold-shop/core/common/language';
import { BUILT_IN_NOTICE, noticeText } from '@gold-shop/core/prices/notice';
import { NOTICE_MAX_LENGTH } from '@gold-shop/core/shop/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { problemText } from '../../components/failureText';
import { FormText } from '../../components/form/FormFields';
import { NoticeLine } from '../../components/notice/NoticeLine';
import { Panel } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import type { ShopForm } from './shopValues';

const NOTICE_FIELD = { tr: 'disclaimer', en: 'disclaimerEn' } as const;

function NoticeField({ form: { control }, language }: { form: ShopForm; language: Language }): ReactElement {
  const words = useWords();
  const { t } = words;
  const name = NOTICE_FIELD[language];
  const typed = useWatch({ control, name });
  const { length } = typed.trim();
  const tooLong = length > NOTICE_MAX_LENGTH;
  const shown = noticeText(typed, language);

  return (
    <Column gap="xs" style={{ marginTop: SPACE.md }}>
      {/* No maxLength: it would cut a pasted text short without a word. */}
      <FormText
        control={control}
        name={name}
        label={t(`shop.fields.${name}`)}
        placeholder={t('shop.edit.ownWording')}
        multiline
        error={tooLong ? problemText(words, { problem: 'too_long', limit: NOTICE_MAX_LENGTH }) : undefined}
      />
      <Txt
        variant="note"
        tone={tooLong ? 'down' : 'secondary'}
        style={{ position: 'absolute', top: 0, right: 0 }}
      >
        {`${length} / ${NOTICE_MAX_LENGTH}`}
      </Txt>
      <Panel>
        <Txt variant="eyebrow" tone="secondary">
          {t(shown === BUILT_IN_NOTICE[language] ? 'shop.edit.builtInPreview' : 'shop.edit.preview')}
        </Txt>
        <NoticeLine text={shown} language={language} />
      </Panel>
    </Column>
  );
}

export function NoticeFields({ form }: { form: ShopForm }): ReactElement {
  const { t } = useWords();
  return (
    <Section title={t('shop.edit.notice')}>
      <Txt tone="secondary">{t('shop.edit.noticeUse')}</Txt>
      <NoticeField form={form} language="tr" />
      <NoticeField form={form} language="en" />
    </Section>
  );
}
