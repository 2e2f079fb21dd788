import {createContext, useContext} from 'react';

import type {ColorScheme, Palette} from '../constants/theme';

export type ResolvedTheme = {colorScheme: ColorScheme; colors: Palette};

export const ThemeContext = createContext<ResolvedTheme | null>(null);

export function useTheme(): ResolvedTheme {
  const resolvedTheme = useContext(ThemeContext);
  if (resolvedTheme === null) {
    throw new Error('useTheme requires an ancestor PreferencesProvider');
  }
  return resolvedTheme;
}

export function useColors(): Palette {
  return useTheme().colors;
}
