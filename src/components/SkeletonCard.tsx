import type {ReactElement} from 'react';

import Card from './Card';
import Skeleton from './Skeleton';

type SkeletonCardProps = {bodyHeight: number};

export default function SkeletonCard({
  bodyHeight,
}: SkeletonCardProps): ReactElement {
  return (
    <Card>
      <Skeleton width={120} height={18} />
      <Skeleton height={bodyHeight} />
    </Card>
  );
}
