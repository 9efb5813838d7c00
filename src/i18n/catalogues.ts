import type { Language } from '@lamplit/core';
import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import he from './locales/he.json';
import hi from './locales/hi.json';
import id from './locales/id.json';
import it from './locales/it.json';
import ko from './locales/ko.json';
import pa from './locales/pa.json';
import pt from './locales/pt.json';
import ru from './locales/ru.json';
import tr from './locales/tr.json';
import vi from './locales/vi.json';
import zh from './locales/zh.json';

/** English gives the shape. Of its plural forms, only `_other` exists in every language. */
type Complete<T> = T extends string
  ? string
  : { [Key in keyof T as Key extends `${string}_one` ? never : Key]: Complete<T[Key]> };

// prettier-ignore
export const CATALOGUES: Record<Language, Complete<typeof en>> = {
  en, es, fr, de, it, pt, ru, tr, ar, he, hi, pa, id, vi, zh, ko,
};

export type Catalogue = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}
