export * from './familyPassage';
export * from './settings';
