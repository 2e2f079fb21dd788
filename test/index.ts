export * from './actions';
export * from './builders';
export * from './device';
export * from './queries';
export * from './renderApp';
export * from './time';
