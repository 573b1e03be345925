import { z } from 'zod';
import { readEnvironment, StartupError, type Environment } from '../../core/settings';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const isPlainHttpToOutside = (url: string) =>
  new URL(url).protocol === 'http:' && !LOOPBACK.includes(new URL(url).hostname);
const HTTPS_HINT = 'must be an https address (http only on this machine)';

const sisterAppSchema = z.object({
  id: z.string('is needed').regex(/^[\w.-]+$/, 'must be letters, digits, dots and dashes'),
  name: z.string('is needed').min(1, 'is needed'),
  /** It is optional, because an app on a phone or in a browser cannot keep a secret. */
  secret: z.string().min(16, 'must have at least 16 characters').optional(),
  redirectUris: z
    .array(
      z
        .url({ error: 'must be an address', abort: true })
        .refine((url) => !url.includes('#'), 'must have no fragment')
        .refine((url) => !isPlainHttpToOutside(url), HTTPS_HINT)
        .refine((url) => /^https?:$|\./.test(new URL(url).protocol), 'needs a scheme like org.example.app:'),
      'must be a list of addresses',
    )
    .min(1, 'needs an address'),
});
export type SisterApp = z.infer<typeof sisterAppSchema>;

const jsonSchema = z.string().transform((text, check): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    check.addIssue('must be JSON');
  }
});

const environmentSchema = z.object({
  SIGN_UP: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['open', 'invite'], 'must be open or invite'))
    .default('open'),
  SOCIAL_ISSUER: z
    .url({ protocol: /^https?$/, error: HTTPS_HINT, abort: true })
    .refine((url) => !isPlainHttpToOutside(url), HTTPS_HINT)
    .optional(),
  SOCIAL_CLIENT_ID: z.string().optional(),
  SOCIAL_CLIENT_SECRET: z.string().optional(),
  SOCIAL_CLIENT_AUTH: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['basic', 'post'], 'must be basic or post'))
    .optional(),
  SOCIAL_NAME: z.string().optional(),
  SISTER_APPS: jsonSchema
    .pipe(
      z
        .array(sisterAppSchema, 'must be a list of apps')
        .refine((apps) => new Set(apps.map(({ id }) => id)).size === apps.length, 'must not repeat an id'),
    )
    .default([]),
});

export interface SocialSettings {
  issuer: URL;
  clientId: string;
  secret?: string;
  /** How the secret is sent: in the Authorization header, or in the body. */
  secretIn?: 'basic' | 'post';
  name: string;
}

export function readAccountSettings(environment: Environment) {
  const given = readEnvironment(environmentSchema, environment);
  const { SOCIAL_ISSUER: address, SOCIAL_CLIENT_ID: clientId } = given;
  let social: SocialSettings | undefined;
  if (address && clientId) {
    const issuer = new URL(address);
    social = {
      issuer,
      clientId,
      secret: given.SOCIAL_CLIENT_SECRET,
      secretIn: given.SOCIAL_CLIENT_AUTH,
      name: given.SOCIAL_NAME ?? issuer.hostname,
    };
  } else if (address || clientId) throw new StartupError('Social login needs both SOCIAL_ISSUER and SOCIAL_CLIENT_ID.');
  return { needsInvitation: given.SIGN_UP === 'invite', social, sisterApps: given.SISTER_APPS };
}
