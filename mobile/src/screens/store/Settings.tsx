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
      <Section eyebrow={t('store.settings.theme')}>
        <Segments
          label={t('store.settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`store.settings.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => dispatch(preferencesChanged({ theme }))}
        />
      </Section>
      <Section eyebrow={t('store.settings.language')}>
        <Segments<Preferences['language']>
          label={t('store.settings.language')}
          // Each language is named in itself, so that it can be found from the other.
          options={[
            { value: null, label: t('store.settings.deviceLanguage') },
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
