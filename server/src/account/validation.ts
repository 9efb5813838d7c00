import { signupSchema } from '@lamplit/core';
import { validator } from '../validate';

export const validFirstPassword = validator(signupSchema);
