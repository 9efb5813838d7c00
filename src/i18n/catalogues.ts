import type { Language } from '@lamplit/core';
import en from './locales/en.json';

/** English gives the shape. Of its plural forms, only `_other` exists in every language. */
type Complete<T> = T extends string
  ? string
  : { [Key in keyof T as Key extends `${string}_one` ? never : Key]: Complete<T[Key]> };

export const CATALOGUES: Partial<Record<Language, Complete<typeof en>>> = { en };

export type Catalogue = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}
