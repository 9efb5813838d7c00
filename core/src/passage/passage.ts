import { z } from 'zod';

// prettier-ignore
export const FAITHS = ['christian', 'catholic', 'lds', 'jewish', 'muslim', 'hindu', 'sikh', 'buddhist'] as const;
// prettier-ignore
export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'ru', 'tr', 'ar', 'he', 'hi', 'pa', 'id', 'vi', 'zh', 'ko'] as const;
export const DIFFICULTIES = [1, 2, 3, 4] as const;

export type Faith = (typeof FAITHS)[number];
export type Language = (typeof LANGUAGES)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];

/** One shelf of the catalogue: what a phone downloads and deals from. */
export const cellSchema = z.object({
  faith: z.enum(FAITHS, 'notAChoice'),
  language: z.enum(LANGUAGES, 'notAChoice'),
  difficulty: z.literal(DIFFICULTIES, 'notAChoice'),
});
export type Cell = z.infer<typeof cellSchema>;

export const cellKey = ({ faith, language, difficulty }: Cell): string =>
  `${faith}.${language}.${difficulty}`;

export const passageSchema = z.object({
  id: z.string().min(1),
  ...cellSchema.shape,
  title: z.string(),
  /** Verses are parted by line breaks. */
  text: z.string().min(1),
  sourceRef: z.string(),
  wordCount: z.int().positive(),
  /** `family` is a parent's own text, which exists only on the phone. */
  kind: z.enum(['quotation', 'rendering', 'meaning', 'prayer', 'family']),
  /** The edition's short name. */
  credit: z.string(),
  /** Shown above the text and not scored: the basmala before a surah. */
  opening: z.string().nullish(),
});
export type Passage = z.infer<typeof passageSchema>;

/** Catalogue ids end in their language, and are otherwise the same in all of them. */
export const passageIdIn = (id: string, language: Language): string =>
  id.replace(/[^.]+$/, language);

/** The Arabic Quran and Gurbani are recited by people only, a family's own copy of them included. */
export const maySynthesise = ({ faith, language }: Pick<Cell, 'faith' | 'language'>): boolean =>
  !(faith === 'muslim' && language === 'ar') && !(faith === 'sikh' && language === 'pa');
