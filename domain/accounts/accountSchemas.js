import { z } from 'zod';
import {
  createRequiredNameSchema,
  describeMaxLength,
  nameSchema,
} from '../validation/fieldSchemas.js';

export const CODE_LENGTH = 8;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

const createPasswordSchema = (minLength, message) =>
  z
    .string(message)
    .min(minLength, message)
    .max(MAX_PASSWORD_LENGTH, describeMaxLength(MAX_PASSWORD_LENGTH));

const memberNameSchema = createRequiredNameSchema('Enter your name');

const newPasswordSchema = createPasswordSchema(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const roleSchema = z.enum(['owner', 'tech']);

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .min(1, { error: 'Enter an e-mail address', abort: true })
  .max(MAX_EMAIL_LENGTH, { error: describeMaxLength(MAX_EMAIL_LENGTH), abort: true })
  .regex(z.regexes.email, 'Enter an e-mail like name@example.com');

const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the e-mail`;

export const codeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

export const loginSchema = z.object({
  email: emailSchema,
  password: createPasswordSchema(1, 'Enter your password'),
});

export const registerSchema = z.object({
  name: memberNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  businessName: createRequiredNameSchema('Enter your business name'),
  timeZone: nameSchema.optional(),
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: createPasswordSchema(1, 'Enter your current password'),
  newPassword: newPasswordSchema,
});

export const profileSchema = z.object({ name: memberNameSchema });

export const invitationSchema = z.object({
  email: emailSchema,
  name: nameSchema.trim().optional(),
});

export const joinSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  name: memberNameSchema,
  password: newPasswordSchema,
});
