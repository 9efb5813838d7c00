import { causeChoiceSchema } from '@lamplit/core';
import { z } from 'zod';
import { tidyChoice, validator } from '../validate';

export const validCauseChoice = validator(
  z
    .looseObject({})
    .transform((body): unknown => ({ ...body, type: tidyChoice(body.type) }))
    .pipe(causeChoiceSchema),
);
