import type { ReactElement } from 'react';
import { Segments } from '../../components/ui/Choices';
import { Section } from '../../components/ui/Section';
import { useWords } from '../../i18n/useWords';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged, type Preferences } from '../../store/preferences';

const THEMES: Preferences['theme'][] = ['system', 'light', 'dark'];

export function Settings(): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  return (
    <>
      <Section eyebrow={t('shop.settings.theme')}>
        <Segments
          label={t('shop.settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`shop.settings.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => dispatch(preferencesChanged({ theme }))}
        />
      </Section>
      <Section eyebrow={t('shop.settings.language')}>
        <Segments<Preferences['language']>
          label={t('shop.settings.language')}
          // Each language is named in itself, so that it can be found from the other.
          options={[
            { value: null, label: t('shop.settings.deviceLanguage') },
            { value: 'tr', label: 'Türkçe' },
            { value: 'en', label: 'English' },
          ]}
          value={preferences.language}
          onChange={(language) => dispatch(preferencesChanged({ language }))}
        />
      </Section>
    </>
  );
}
