import type { Language } from '@lamplit/core';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { he } from './he';
import { hi } from './hi';
import { id } from './id';
import { it } from './it';
import { ko } from './ko';
import type { LanguageFile } from './language-file';
import { pa } from './pa';
import { pt } from './pt';
import { ru } from './ru';
import { tr } from './tr';
import { vi } from './vi';
import { zh } from './zh';

// prettier-ignore
export const LANGUAGE_FILES: Record<Language, LanguageFile> = {
  en, es, fr, de, it, pt, ru, tr, ar, he, hi, pa, id, vi, zh, ko,
};
