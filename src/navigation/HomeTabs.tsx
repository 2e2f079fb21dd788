import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from '../components/AppText';
import Icon, {type IconName} from '../components/Icon';
import MoversScreen from '../screens/Movers/MoversScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import VerdictHomeScreen from '../screens/VerdictHome/VerdictHomeScreen';
import WatchlistScreen from '../screens/Watchlist/WatchlistScreen';
import type {HomeTabParamList} from './types';

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<
  keyof HomeTabParamList,
  {focused: IconName; unfocused: IconName}
> = {
  Verdict: {focused: 'search', unfocused: 'search-outline'},
  Movers: {focused: 'pulse', unfocused: 'pulse-outline'},
  Watchlist: {focused: 'star', unfocused: 'star-outline'},
  Settings: {focused: 'settings', unfocused: 'settings-outline'},
};

const Tabs = createBottomTabNavigator<HomeTabParamList>();

function buildTabOptions(
  tabName: keyof HomeTabParamList,
  title: string,
  bottomInset: number,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarAccessibilityLabel: title,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: {height: TAB_BAR_HEIGHT + bottomInset},
    tabBarIcon: ({focused}) => (
      <Icon
        name={TAB_ICONS[tabName][focused ? 'focused' : 'unfocused']}
        size={24}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
    tabBarLabel: ({focused}) => (
      <AppText
        variant="label"
        weight="semiBold"
        color={focused ? 'primary' : 'textSecondary'}>
        {title}
      </AppText>
    ),
  };
}

export default function HomeTabs(): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={({route}) =>
        buildTabOptions(route.name, t(`tabs.${route.name}`), insets.bottom)
      }>
      <Tabs.Screen name="Verdict" component={VerdictHomeScreen} />
      <Tabs.Screen name="Movers" component={MoversScreen} />
      <Tabs.Screen name="Watchlist" component={WatchlistScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
