export * from './api';
export * from './family';
export * from './lock';
export * from './passage';
export * from './reading';
export * from './text';
