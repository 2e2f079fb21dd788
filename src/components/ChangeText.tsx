import type {ReactElement} from 'react';

import {formatSignedPercent} from '../utils/formatNumber';
import AppText, {type AppTextProps} from './AppText';
import {getChangeColor} from './changeDirection';

type ChangeTextProps = Pick<AppTextProps, 'variant' | 'weight'> & {
  changePct: number | null;
  decimalCount?: number;
  isOverHeader?: boolean;
};

/** A signed percent change in the rising or falling color, or a dash when it is unknown. */
export default function ChangeText({
  changePct,
  decimalCount,
  isOverHeader = false,
  ...textProps
}: ChangeTextProps): ReactElement {
  return (
    <AppText
      weight="semiBold"
      {...textProps}
      color={getChangeColor(changePct, isOverHeader ? 'header' : 'surface')}>
      {changePct === null ? '—' : formatSignedPercent(changePct, decimalCount)}
    </AppText>
  );
}
