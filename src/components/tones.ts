/** Background and foreground colors of badges and banners. */
export const TONE_COLORS = {
  neutral: {background: 'surfaceMuted', foreground: 'textSecondary'},
  positive: {background: 'primaryMuted', foreground: 'primary'},
  warning: {background: 'warningMuted', foreground: 'warning'},
  danger: {background: 'dangerMuted', foreground: 'danger'},
  header: {background: 'headerPanel', foreground: 'headerPass'},
} as const;

export type Tone = keyof typeof TONE_COLORS;

export const DECISION_TONES = {buy: 'positive', pass: 'warning'} as const;
