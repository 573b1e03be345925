import { z } from 'zod';
import { DAY, HOUR, MINUTE } from '../../core/time';

/** What a link into the app asks for. */
const LINK_KINDS = ['invite', 'reset', 'verify', 'social', 'social-failed', 'consent'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

export interface AccountLink {
  kind: LinkKind;
  code: string;
}

export const LINK_LIFETIMES_MS = { invite: 7 * DAY, reset: HOUR, verify: DAY, social: 10 * MINUTE };

/** Where the phone app is reached. The web app is at the server's own address. */
export const PHONE_APP_URL = 'eme://account';

/** The code is in the fragment, which browsers send to no server, so no proxy can log it. */
export const linkTo = (appUrl: string, kind: LinkKind, code = '') => `${appUrl}/?${kind}#${code}`;

export function readLink(url: string | null): AccountLink | undefined {
  // Some mail programs rewrite a bare `?name` as `?name=`.
  const [, name, code = ''] = /\?([a-z-]+)=?(?:#([\w-]*))?$/.exec(url?.trim() ?? '') ?? [];
  const kind = LINK_KINDS.find((each) => each === name);
  return kind && { kind, code };
}

export const codeSchema = z.string().max(200);

/** People paste the whole link, or only its code. */
export const invitationSchema = z
  .string()
  .max(2000, 'too_long')
  .overwrite((text) => readLink(text)?.code ?? text.trim());
