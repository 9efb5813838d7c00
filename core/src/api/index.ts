export * from './account';
export * from './cause';
export * from './problem';
export * from './quiz';
export * from './subscription';
