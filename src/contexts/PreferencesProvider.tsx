import {useMemo, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';

import type {Language} from '../api/types';
import {buildPalette} from '../constants/theme';
import {createI18n} from '../i18n/createI18n';
import {selectSettings, useAppSelector} from '../store';
import {ThemeContext} from './ThemeContext';

const DEFAULT_RISING_COLORS = {en: 'green', ko: 'red'} as const;

function getSystemLanguage(): Language {
  return findBestLanguageTag<Language>(['en', 'ko'])?.languageTag ?? 'en';
}

type PreferencesProviderProps = {children: ReactNode};

/** Resolves the language, appearance and rising-price settings, each of which can follow the system. */
export default function PreferencesProvider({
  children,
}: PreferencesProviderProps): ReactElement {
  const languageSetting = useAppSelector(
    state => selectSettings(state).language,
  );
  const appearance = useAppSelector(state => selectSettings(state).appearance);
  const risingColorSetting = useAppSelector(
    state => selectSettings(state).risingColor,
  );
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const language =
    languageSetting === 'system' ? getSystemLanguage() : languageSetting;
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const risingColor =
    risingColorSetting === 'system'
      ? DEFAULT_RISING_COLORS[language]
      : risingColorSetting;

  const i18n = useMemo(() => createI18n(language), [language]);
  const resolvedTheme = useMemo(
    () => ({colorScheme, colors: buildPalette(colorScheme, risingColor)}),
    [colorScheme, risingColor],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={resolvedTheme}>{children}</ThemeContext>
    </I18nextProvider>
  );
}
