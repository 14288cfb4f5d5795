import { z } from 'zod';
import { createParsedTextSchema, parseAmountCents } from '../common';
import { expenseOwnerFieldsSchema } from './expense';

export const expenseFormSchema = expenseOwnerFieldsSchema
  .pick({ category: true, currency: true, spentAt: true })
  .extend({
    amount: createParsedTextSchema(parseAmountCents).pipe(
      expenseOwnerFieldsSchema.shape.amountCents,
    ),
    hasReceipt: z.literal(true, 'Add a photo of the receipt.'),
  });
