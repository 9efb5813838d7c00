import { z } from 'zod';

/** Every way the API refuses a request, with its HTTP status. */
export const PROBLEM_STATUS = {
  invalid: 400,
  wrongCode: 400,
  wrongCredentials: 401,
  unauthorized: 401,
  paymentRequired: 402,
  notFound: 404,
  emailTaken: 409,
  passwordAlreadySet: 409,
  tooLarge: 413,
  rateLimited: 429,
  internal: 500,
  notConfigured: 501,
  unavailable: 503,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUS;

export const problemSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(PROBLEM_STATUS) as ProblemCode[]),
    message: z.string(),
    field: z.string().optional(),
  }),
});
export type Problem = z.infer<typeof problemSchema>;
