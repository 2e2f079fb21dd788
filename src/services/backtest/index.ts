export * from './chartSeries';
export * from './runBacktest';
export type * from './types';
export * from './verdictDuration';
