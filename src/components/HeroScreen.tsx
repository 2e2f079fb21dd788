import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Asset} from '../api/types';
import theme, {type GradientName} from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import AssetTitleBar from './AssetTitleBar';
import GradientHeader from './GradientHeader';
import PullToRefresh from './PullToRefresh';

const DEFAULT_TITLE_BAR_HEIGHT = 56;
const TITLE_BAR_FADE_DISTANCE = 16;

type HeroScreenProps = {
  asset: Asset;
  gradient: GradientName;
  titleAccessory?: ReactNode;
  /** The header's content, under the title bar. */
  hero: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
};

/** An asset's screen: a header and cards that scroll under a fixed title bar. */
export default function HeroScreen({
  asset,
  gradient,
  titleAccessory,
  hero,
  footer,
  onRefresh,
  children,
}: HeroScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [titleBarHeight, setTitleBarHeight] = useState(
    insets.top + DEFAULT_TITLE_BAR_HEIGHT,
  );
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  const titleFillStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [0, TITLE_BAR_FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));
  const headerFill = {backgroundColor: theme.gradients[gradient][0]};

  return (
    <View style={styles.screen}>
      <View style={[styles.overscrollFill, headerFill]} />
      <View
        style={styles.titleBar}
        onLayout={event => setTitleBarHeight(event.nativeEvent.layout.height)}>
        <Animated.View
          style={[StyleSheet.absoluteFill, headerFill, titleFillStyle]}
        />
        <AssetTitleBar asset={asset} accessory={titleAccessory} isOverHeader />
      </View>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={[
          styles.content,
          {backgroundColor: colors.background},
        ]}
        refreshControl={
          onRefresh && (
            <PullToRefresh
              onRefresh={onRefresh}
              progressViewOffset={titleBarHeight}
              tintColor={colors.onHeader}
            />
          )
        }>
        <GradientHeader
          gradient={gradient}
          style={{paddingTop: titleBarHeight}}>
          {hero}
        </GradientHeader>
        <View style={styles.cards}>{children}</View>
      </Animated.ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  overscrollFill: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '40%',
  },
  titleBar: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  content: {flexGrow: 1},
  cards: {padding: theme.spacing.lg, gap: theme.spacing.md},
});
