import { z } from 'zod';
import { cellSchema, isWrittenIn, type Cell, type Passage } from '../passage';
import { countWords } from '../reading';
import { requiredLine, tidyLines, typed } from '../text';

export const FAMILY_PASSAGE = {
  minWords: 4,
  maxWords: 200,
  textMax: 5000,
  titleMax: 60,
  maxCount: 50,
} as const;

// Raised verse numbers and footnote marks come along from Bible sites, and nobody reads them aloud.
const UNSPOKEN = /[⁰¹²³⁴-⁹]+|\[(?:\p{Nd}+|[a-z])\]/gu;

export const familyDraftSchema = z
  .object({
    title: requiredLine(FAMILY_PASSAGE.titleMax),
    language: cellSchema.shape.language,
    text: typed((text) => tidyLines(text.replace(UNSPOKEN, '')))
      .max(FAMILY_PASSAGE.textMax, { error: 'tooManyWords', abort: true })
      .refine((text) => countWords(text) >= FAMILY_PASSAGE.minWords, 'tooFewWords')
      .refine((text) => countWords(text) <= FAMILY_PASSAGE.maxWords, 'tooManyWords'),
  })
  .refine(({ text, language }) => isWrittenIn(text, language), {
    error: 'wrongScript',
    path: ['text'],
  });
export type FamilyDraft = z.infer<typeof familyDraftSchema>;

export const toFamilyPassage = (id: string, draft: FamilyDraft, cell: Cell): Passage => ({
  id,
  faith: cell.faith,
  difficulty: cell.difficulty,
  ...draft,
  sourceRef: '',
  wordCount: countWords(draft.text),
  kind: 'family',
  credit: '',
});
