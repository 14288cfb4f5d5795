import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  idSchema,
  MAX_ADDRESS_LENGTH,
  optionalPhoneSchema,
  timestampSchema,
} from '../common';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  fullName: z.string(),
  phone: z.string().nullable(),
  emailNotifications: z.boolean(),
  billingName: z.string().nullable(),
  billingAddress: z.string().nullable(),
  taxId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** The fields of `users/{id}` that its user may change. */
export type Profile = Omit<User, 'id' | 'email' | 'createdAt'>;

const fullNameSchema = createRequiredTextSchema('Enter your full name.');

export const profileDetailsSchema = z.object({
  fullName: fullNameSchema,
  phone: optionalPhoneSchema,
  billingName: createOptionalTextSchema(),
  billingAddress: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  taxId: createOptionalTextSchema(),
});

export const MIN_PASSWORD_LENGTH = 8;

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});
export type Credentials = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  fullName: fullNameSchema,
  phone: optionalPhoneSchema,
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});
export type Registration = z.infer<typeof signUpSchema>;

export const passwordResetSchema = z.object({ email: emailSchema });
