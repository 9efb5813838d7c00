import {
  appleSignInSchema,
  forgotSchema,
  loginSchema,
  refreshSchema,
  resetSchema,
  signupSchema,
} from '@lamplit/core';
import { validator } from '../validate';

export const valid = {
  signup: validator(signupSchema),
  login: validator(loginSchema),
  refresh: validator(refreshSchema),
  forgot: validator(forgotSchema),
  reset: validator(resetSchema),
  apple: validator(appleSignInSchema),
};
