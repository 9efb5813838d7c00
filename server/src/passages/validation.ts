import { cellSchema, type Cell } from '@lamplit/core';
import { z } from 'zod';
import { invalid, looseChoice, validator } from '../validate';

const { faith, language, difficulty } = cellSchema.shape;

const validCell = validator(
  z.object({
    faith: looseChoice(faith),
    language: looseChoice(language),
    difficulty: looseChoice(difficulty),
  }),
);

export function validCellQuery(query: object): Cell {
  const fields: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(query)) {
    const name = key.trim().toLowerCase();
    if (!Object.hasOwn(cellSchema.shape, name)) continue;
    if (name in fields || Array.isArray(value)) throw invalid(name, 'must be given once');
    fields[name] = value;
  }
  return validCell(fields);
}
