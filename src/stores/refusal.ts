export type RefusalKind =
  | 'lockRefused'
  | 'tooManyTimes'
  | 'tooManyApps'
  | 'tooManyPassages'
  | 'otherAccount'
  | 'paymentRequired'
  | 'declined'
  | 'nothingToRestore';

/** An action that was understood and turned down. Each kind has its own message. */
export class Refusal extends Error {
  constructor(readonly kind: RefusalKind) {
    super(kind);
  }
}
