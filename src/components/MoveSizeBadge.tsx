import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MoveSize} from '../services/verdict';
import Badge from './Badge';

const MOVE_SIZE_TONES = {
  normal: 'neutral',
  unusual: 'warning',
  extreme: 'danger',
} as const;

type MoveSizeBadgeProps = {moveSize: MoveSize};

export default function MoveSizeBadge({
  moveSize,
}: MoveSizeBadgeProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`moveSizes.${moveSize}`)}
      tone={MOVE_SIZE_TONES[moveSize]}
    />
  );
}
