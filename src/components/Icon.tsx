import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';

import type {ColorName} from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';

export type IconName = IoniconsIconName;

type IconProps = {name: IconName; size?: number; color?: ColorName};

/** A decorative glyph; the enclosing control carries the accessible name. */
export default function Icon({
  name,
  size = 20,
  color = 'textSecondary',
}: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
