import {screen, within} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import type {ReactTestInstance} from 'react-test-renderer';

function getRotation(element: ReactTestInstance): number {
  return parseFloat(getAnimatedStyle(element).transform[0].rotate);
}

/** Returns the angle of the verdict mascot's arm, in degrees; 0 is its still pose. */
export function getArmRotation(): number {
  const mascot = screen.getByLabelText(/^The mascot/);
  return getRotation(within(mascot).getByTestId('mascot-arm'));
}

/** Returns the angle of the gauge's needle, in radians; z = 2 is π / 4. */
export function getNeedleRotation(): number {
  return getRotation(screen.getByTestId('gauge-needle'));
}
