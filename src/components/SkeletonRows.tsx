import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import theme from '../constants/theme';
import LoadingRegion from './LoadingRegion';
import RowList from './RowList';
import Skeleton from './Skeleton';

type SkeletonRowsProps = {rowCount: number};

export default function SkeletonRows({
  rowCount,
}: SkeletonRowsProps): ReactElement {
  return (
    <LoadingRegion>
      <RowList>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={28} height={28} radius={theme.radii.pill} />
            <View style={styles.text}>
              <Skeleton width="70%" height={16} />
              <Skeleton width="40%" height={12} />
            </View>
            <Skeleton width={56} height={16} />
          </View>
        ))}
      </RowList>
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.lg,
  },
  text: {flex: 1, gap: 6},
});
