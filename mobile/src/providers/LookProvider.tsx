import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { i18n, phoneLanguage } from '../i18n/i18n';
import { applySystemLook } from '../platform/appearance';
import { useAppSelector } from '../store/hooks';
import { PaletteProvider } from '../theme/PaletteContext';
import { DARK, LIGHT } from '../theme/palettes';

/** Applies the chosen theme and language. */
export function LookProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useAppSelector((state) => state.preferences.theme);
  const language = useAppSelector((state) => state.preferences.language) ?? phoneLanguage();
  const system = useColorScheme();
  const dark = (theme === 'system' ? system : theme) === 'dark';

  useLayoutEffect(() => {
    applySystemLook({ theme, language });
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [theme, language]);

  return (
    <PaletteProvider palette={dark ? DARK : LIGHT}>
      {/* The band under the status bar is dark in both themes. */}
      <StatusBar style="light" />
      {children}
    </PaletteProvider>
  );
}
