export * from './dates';
export * from './forms';
export * from './numbers';
export * from './text';
export * from './toggled';
export * from './useDebounced';
export * from './useLargeText';
export * from './useNow';
