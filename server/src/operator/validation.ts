import { loginSchema, requiredLine } from '@lamplit/core';
import { z } from 'zod';
import { planChoice } from '../subscription/validation';
import { looseChoice, validator, wholeNumber } from '../validate';

export const validPayment = validator(
  z
    .strictObject({
      email: loginSchema.shape.email,
      plan: planChoice,
      reference: requiredLine(200),
      cents: wholeNumber(1, 100_000_000).optional(),
    })
    .transform(({ plan, cents, ...rest }) => ({ ...rest, planId: plan, amountCents: cents })),
);

const day = looseChoice(z.iso.date('must be a date such as 2027-01-31')).optional();

export const validPeriod = validator(
  z.strictObject({ from: day, to: day }).refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'must not be before from',
  }),
);
