import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Returns whether the window is narrow enough that rows should drop their decoration. */
export default function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
