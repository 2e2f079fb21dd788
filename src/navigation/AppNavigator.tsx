import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useTheme, type ResolvedTheme} from '../contexts/ThemeContext';
import LevelPickerScreen from '../screens/LevelPicker/LevelPickerScreen';
import MethodologyScreen from '../screens/MethodologyScreen';
import MoveDetailScreen from '../screens/MoveDetail/MoveDetailScreen';
import MoveSearchScreen from '../screens/MoveSearchScreen';
import SourceBrowserScreen from '../screens/SourceBrowserScreen';
import VerdictResultScreen from '../screens/VerdictResult/VerdictResultScreen';
import {selectSettings, useAppSelector} from '../store';
import HomeTabs from './HomeTabs';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function buildNavigationTheme({colorScheme, colors}: ResolvedTheme): Theme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const {primary, background, surface, text, border} = colors;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary,
      background,
      card: surface,
      text,
      border,
    },
  };
}

export default function AppNavigator(): ReactElement {
  const {t} = useTranslation();
  const resolvedTheme = useTheme();
  const navigationTheme = useMemo(
    () => buildNavigationTheme(resolvedTheme),
    [resolvedTheme],
  );
  const isOnboarded = useAppSelector(state => selectSettings(state).onboarded);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{headerShown: false, title: t('common.appName')}}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen
              name="VerdictResult"
              component={VerdictResultScreen}
              // A back swipe from anywhere on the screen would compete with scrubbing the chart.
              options={{fullScreenGestureEnabled: false}}
            />
            <Stack.Screen name="MoveDetail" component={MoveDetailScreen} />
            <Stack.Screen
              name="MoveSearch"
              component={MoveSearchScreen}
              options={{animation: 'fade'}}
            />
            <Stack.Screen
              name="SourceBrowser"
              component={SourceBrowserScreen}
            />
            <Stack.Screen name="Methodology" component={MethodologyScreen} />
          </>
        ) : (
          <Stack.Screen name="LevelPicker" component={LevelPickerScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
