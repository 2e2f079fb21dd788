import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns whether the system text size is large enough that rows should stack. */
export default function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
