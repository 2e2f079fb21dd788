import {Easing} from 'react-native-reanimated';

/** Reanimated skips each of these when the system asks for reduced motion. */
const animations = {
  cardEntry: {duration: 320, easing: Easing.out(Easing.cubic)},
  cardEntryDistance: 12,
  skeletonPulse: {duration: 800},
  gaugeSweep: {duration: 800, easing: Easing.out(Easing.cubic)},
  mascotSpring: {duration: 700, dampingRatio: 0.45},
  mascotWave: {duration: 160, easing: Easing.inOut(Easing.quad)},
  mascotSparkleDelayMs: 250,
} as const;

export default animations;
