export * from './actions';
export * from './animations';
export * from './builders';
export * from './device';
export * from './queries';
export * from './renderApp';
export * from './time';
