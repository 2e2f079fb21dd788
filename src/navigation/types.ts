import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Asset, Source} from '../api/types';

export type HomeTabParamList = {
  Verdict: undefined;
  Movers: undefined;
  Watchlist: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  LevelPicker: undefined;
  Home: NavigatorScreenParams<HomeTabParamList>;
  VerdictResult: {asset: Asset};
  MoveDetail: {asset: Asset};
  MoveSearch: undefined;
  SourceBrowser: {url: Source['url']};
  Methodology: undefined;
};

export type AssetRouteName = 'VerdictResult' | 'MoveDetail';

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
