export const DECISION_STYLES = {
  buy: {
    gradient: 'brand',
    color: 'headerBuy',
    pose: 'thumbsUp',
    haptic: 'success',
  },
  pass: {
    gradient: 'pass',
    color: 'headerPass',
    pose: 'waveOff',
    haptic: 'warning',
  },
} as const;
