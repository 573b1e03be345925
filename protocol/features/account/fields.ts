import { z } from 'zod';
import { lineSchema } from '../../core/text';

// Each message is a reason that the app translates.

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_NAME_CHARACTERS = 50;

/** A handle is also a mail address, so the role names of RFC 2142, and those that prove control of a domain, are kept back. */
const RESERVED_HANDLES = new Set(
  `abuse admin administrator ftp help hostmaster info mailer-daemon marketing news no-reply noc noreply
   postmaster root sales security support system usenet uucp webmaster www`.split(/\s+/),
);

export const normalizeHandle = (text: string) => text.normalize('NFKC').trim().replace(/^@/, '').toLowerCase();
export const normalizeEmail = (text: string) => text.normalize('NFKC').trim().toLowerCase();

export const handleSchema = z
  .string()
  .overwrite(normalizeHandle)
  .min(1, 'required')
  .max(30, 'too_long')
  .regex(/^(?=.{2})[a-z0-9]+([._-][a-z0-9]+)*$/, 'handle_format')
  .refine((handle) => !RESERVED_HANDLES.has(handle), 'handle_reserved');

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .min(1, 'required')
  .max(254, { error: 'too_long', abort: true })
  .regex(/^[^\s\p{Cc}@<>(),;:"]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u, 'email_format');

// Keyboards differ in how they compose accents; the same password must hash alike from each.
export const passwordSchema = z.string().normalize('NFKC').min(1, 'required').max(1024, 'too_long');
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, 'password_short');

export const displayNameSchema = lineSchema(MAX_NAME_CHARACTERS);
