export * from './assets';
export * from './candles';
export * from './macro';
export * from './sources';
export * from './storage';
export * from './verdicts';
