import { z } from 'zod';
import { emailSchema, normalizeEmail } from '../account/fields';

export const isAddress = (text: string) => emailSchema.safeParse(text).success;
export const domainOf = (address: string) => address.slice(address.lastIndexOf('@') + 1).toLowerCase();

/** Keeps the letter case, since the part before the @ belongs to the receiving server. */
export const addressSchema = z.string().normalize('NFKC').trim().refine(isAddress, 'email_format');

/** The handle that an address on `domain` names, whatever its case and +tag. */
export function handleIn(domain: string, address: string): string | undefined {
  if (domainOf(address) !== domain) return undefined;
  return address.slice(0, address.lastIndexOf('@')).split('+')[0]?.toLowerCase();
}

export function withoutRepeats(addresses: string[]): string[] {
  const seen = new Set<string>();
  return addresses.filter((address) => !seen.has(address.toLowerCase()) && seen.add(address.toLowerCase()));
}

/**
 * What was typed or pasted into To or Cc: addresses between commas, semicolons or spaces, with or without names.
 * A name holds a comma only inside quotes, so that a recipient with no address is never taken for part of the next name.
 */
export const splitAddresses = (text: string) =>
  text
    .replace(/"[^"]*"\s*(?=<)/g, ' ')
    .replace(/(^|[\s,;])[^@<>,;\n]*<\s*([^<>\s,;][^<>]*)>/g, ' $2 ')
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map((address) => address.replace(/^mailto:/i, ''));

/** An address, or a domain, which also covers its subdomains. */
export const senderRuleSchema = z
  .string()
  .overwrite((text) => normalizeEmail(text).replace(/^\*?@/, ''))
  .refine((rule) => isAddress(rule.includes('@') ? rule : `x@${rule}`), 'rule_format');

/** The rules that would match a sender, from the narrowest to the widest. */
export function rulesMatching(address: string): string[] {
  const labels = domainOf(address).split('.').slice(-10);
  return [address.toLowerCase(), ...labels.map((_, index) => labels.slice(index).join('.'))];
}
