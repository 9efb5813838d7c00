export * from './typed';
