import type { Language } from '../../passage';
import { arabic } from './arabic';
import { russian } from './cyrillic';
import { hindi } from './devanagari';
import { english } from './english';
import { punjabi } from './gurmukhi';
import { chinese } from './han';
import { korean } from './hangul';
import { hebrew } from './hebrew';
import { german, indonesian, turkish, vietnamese } from './latin';
import { french, italian, portuguese, spanish } from './romance';
import type { Spelling } from './spelling';

export type { Spelling };

export const SPELLINGS: Record<Language, Spelling> = {
  en: english,
  es: spanish,
  fr: french,
  de: german,
  it: italian,
  pt: portuguese,
  ru: russian,
  tr: turkish,
  ar: arabic,
  he: hebrew,
  hi: hindi,
  pa: punjabi,
  id: indonesian,
  vi: vietnamese,
  zh: chinese,
  ko: korean,
};
