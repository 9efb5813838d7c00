import type { ProblemCode } from '@lamplit/core';

interface Details extends ErrorOptions {
  field?: string;
  retryAfterSec?: number;
}

/** A request turned down for a reason that the caller may be told. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message, details);
  }
}

export const notSignedIn = (): Refusal =>
  new Refusal('unauthorized', 'The token is missing, unknown or out of date.');
