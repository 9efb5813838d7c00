export * from './choose';
export * from './passage';
export * from './script';
