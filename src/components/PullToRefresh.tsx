import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {useColors} from '../contexts/ThemeContext';

type PullToRefreshProps = Omit<
  RefreshControlProps,
  'refreshing' | 'onRefresh'
> & {
  onRefresh: () => Promise<unknown>;
};

/** Spins only for a refresh that the user pulled, never for a periodic one. */
export default function PullToRefresh({
  onRefresh,
  ...controlProps
}: PullToRefreshProps): ReactElement {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={refreshContent}
    />
  );
}
