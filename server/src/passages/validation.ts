import { cellSchema, type Cell } from '@lamplit/core';
import type { Request } from 'express';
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

function validCellQuery(query: object): Cell {
  const fields: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(query)) {
    const name = key.trim().toLowerCase();
    if (!Object.hasOwn(cellSchema.shape, name)) continue;
    if (name in fields || Array.isArray(value)) throw invalid(name, 'must be given once');
    fields[name] = value;
  }
  return validCell(fields);
}

const cellsByUrl = new Map<string, Cell>();

/** The app spells each cell's address one way, so those 512 are parsed once and no others are kept. */
export function requestedCell(req: Request): Cell {
  const known = cellsByUrl.get(req.url);
  if (known) return known;
  const cell = validCellQuery(req.query);
  const usual = `/passages?faith=${cell.faith}&language=${cell.language}&difficulty=${cell.difficulty}`;
  if (req.url === usual) cellsByUrl.set(usual, cell);
  return cell;
}
