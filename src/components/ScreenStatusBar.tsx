import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';

import {useTheme} from '../contexts/ThemeContext';

type ScreenStatusBarProps = {isOverHeader?: boolean};

/** Sets the status bar style while the enclosing screen is focused. */
export default function ScreenStatusBar({
  isOverHeader = false,
}: ScreenStatusBarProps): ReactElement | null {
  const {colorScheme} = useTheme();
  const isFocused = useIsFocused();
  if (!isFocused) {
    return null;
  }
  return (
    <StatusBar
      barStyle={
        isOverHeader || colorScheme === 'dark'
          ? 'light-content'
          : 'dark-content'
      }
    />
  );
}
