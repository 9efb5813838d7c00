import { DIFFICULTIES, type Difficulty, type Faith } from '@lamplit/core';
import { z } from 'zod';
import { readYaml } from './files';
import { CITE_STYLES, parseReference, type Reference } from './reference';

const workSchema = z.strictObject({
  name: z.string().min(1),
  kind: z.enum(['rendering', 'meaning', 'prayer']).default('rendering'),
  cite: z.enum(CITE_STYLES).default('verse'),
});

const selectionSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected kebab-case'),
  title: z.string().min(1),
  core: z.boolean().default(false),
  levels: z.partialRecord(z.enum(['1', '2', '3', '4']), z.string()),
});

/** One level of a selection: a passage, before any language words it. */
export interface Selection {
  id: string;
  title: string;
  core: boolean;
  level: Difficulty;
  reference: Reference;
  work: z.infer<typeof workSchema>;
}

const fileSchema = z
  .strictObject({ works: z.record(z.string(), workSchema), selections: z.array(selectionSchema) })
  .transform(({ works, selections }, context) =>
    selections.flatMap(({ levels, ...selection }, index) => {
      const refuse = (message: string, ...path: (string | number)[]) => {
        context.addIssue({ code: 'custom', message, path: ['selections', index, ...path] });
        return [];
      };
      if (selections.findIndex(({ id }) => id === selection.id) < index) {
        return refuse(`"${selection.id}" is used twice`, 'id');
      }
      return DIFFICULTIES.flatMap((level): Selection[] => {
        const written = levels[`${level}`];
        if (written === undefined) return [];
        const reference = parseReference(written);
        if (!reference) return refuse(`"${written}" is not a reference`, 'levels', level);
        const work = works[reference.work];
        if (!work) return refuse(`${reference.work} is not among the works`, 'levels', level);
        return [{ ...selection, level, reference, work }];
      });
    }),
  );

export const readSelections = (root: string, faith: Faith): Selection[] =>
  readYaml(root, `selections/${faith}.yaml`, fileSchema);
