export * from './assets';
export * from './candles';
export * from './macro';
export * from './storage';
export * from './verdicts';
