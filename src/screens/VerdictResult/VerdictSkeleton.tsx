import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import LoadingRegion from '../../components/LoadingRegion';
import Skeleton from '../../components/Skeleton';
import SkeletonCard from '../../components/SkeletonCard';
import theme from '../../constants/theme';
import MascotRow from './MascotRow';

export function VerdictHeroSkeleton(): ReactElement {
  return (
    <>
      <MascotRow pose="searching">
        <Skeleton width={104} height={52} color="headerDivider" />
        <Skeleton width={140} height={24} color="headerDivider" />
      </MascotRow>
      <Skeleton height={90} radius={theme.radii.card} color="headerDivider" />
      <View style={styles.notes}>
        <Skeleton width={140} height={14} color="headerDivider" />
        <Skeleton width={220} height={14} color="headerDivider" />
      </View>
    </>
  );
}

export function VerdictCardsSkeleton(): ReactElement {
  return (
    <LoadingRegion>
      <SkeletonCard bodyHeight={44} />
      <SkeletonCard bodyHeight={220} />
      <SkeletonCard bodyHeight={120} />
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  notes: {marginTop: theme.spacing.md, gap: 6},
});
