import { purchaseSchema } from '@lamplit/core';
import { looseChoice, validator } from '../validate';

export const planChoice = looseChoice(purchaseSchema.shape.planId);

export const validPurchase = validator(purchaseSchema.extend({ planId: planChoice }));
