import { tidyLine, toAsciiDigits } from '@lamplit/core';
import { z } from 'zod';
import { Refusal } from './refusal';

type Issue = z.core.$ZodIssue;

const FIELD_MAX = 60;

function choicesOf(issue: Issue): unknown[] {
  if ('values' in issue) return issue.values;
  return ('options' in issue && issue.options) || [];
}

/** Schemas report a cause. These finish the sentence that the field's name begins. */
const WORDING: Record<string, (issue: Issue) => string> = {
  required: () => 'is required, as text',
  badCharacter: () => 'holds a control character or broken Unicode',
  tooLong: (issue) => `must be at most ${'maximum' in issue && issue.maximum} characters`,
  shortPassword: (issue) => `must be at least ${'minimum' in issue && issue.minimum} characters`,
  notEmail: () => 'must be an address such as name@example.com',
  notCode: () => 'must be the 6 digits from the email',
  notAChoice: (issue) => `must be one of: ${choicesOf(issue).join(', ')}`,
};

export const invalid = (field: string, complaint: string): Refusal =>
  new Refusal('invalid', `${field} ${complaint}.`, { field });

function refusalFor(issue?: Issue): Refusal {
  if (issue?.code === 'unrecognized_keys') {
    return invalid(String(issue.keys[0]).slice(0, FIELD_MAX), 'is not accepted here');
  }
  if (!issue?.path.length) {
    return invalid('body', 'must be a JSON object, sent as application/json');
  }
  return invalid(String(issue.path[0]), WORDING[issue.message]?.(issue) ?? issue.message);
}

/** Makes a function that returns its input cleaned, or refuses it by its first bad field. */
export const validator =
  <Schema extends z.ZodType>(schema: Schema) =>
  (input: unknown): z.output<Schema> => {
    const result = schema.safeParse(input);
    if (!result.success) throw refusalFor(result.error.issues[0]);
    return result.data;
  };

/** One of a fixed set, in any case, width or script of digits, and with stray spaces. */
export function tidyChoice(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const choice = toAsciiDigits(tidyLine(value).normalize('NFKC')).toLowerCase();
  return /^\d+$/.test(choice) ? Number(choice) : choice;
}

export const looseChoice = <Schema extends z.ZodType>(choices: Schema) =>
  z.preprocess(tidyChoice, choices);

export function wholeNumber(min: number, max: number) {
  const complaint = `must be a whole number from ${min} to ${max}`;
  return looseChoice(z.int(complaint).min(min, complaint).max(max, complaint));
}
