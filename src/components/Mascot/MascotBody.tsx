import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';

import colors from './mascotColors';

export default function MascotBody(): ReactElement {
  return (
    <>
      <Path d="M62 180c0-40 14-62 52-62s52 22 52 62z" fill={colors.jacket} />
      <Path d="M96 121l18 35 18-35z" fill={colors.white} />
      <Path d="M110 130h8l4 24-8 11-8-11z" fill={colors.ink} />
      <Path
        d="M96 120l-9 12 27 42-8-28zM132 120l9 12-27 42 8-28z"
        fill={colors.sleeve}
      />
    </>
  );
}
