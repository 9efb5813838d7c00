import {
  appleSignInSchema,
  forgotSchema,
  loginSchema,
  refreshSchema,
  resetSchema,
  signupSchema,
} from '@lamplit/core';
import { looseChoice, validator } from '../validate';

const language = looseChoice(forgotSchema.shape.language).default('en');

export const valid = {
  signup: validator(signupSchema),
  login: validator(loginSchema),
  refresh: validator(refreshSchema),
  forgot: validator(forgotSchema.extend({ language })),
  reset: validator(resetSchema),
  apple: validator(appleSignInSchema),
};
