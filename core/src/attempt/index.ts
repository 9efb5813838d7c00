export * from './attempt';
export * from './stopwatch';
export * from './verdict';
