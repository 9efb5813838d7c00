import { causeChoiceSchema } from '@lamplit/core';
import { validator } from '../validate';

export const validCauseChoice = validator(causeChoiceSchema);
