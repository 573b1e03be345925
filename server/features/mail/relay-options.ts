import { MINUTE, SECOND } from '@eme/protocol/core/time';

/** Nodemailer's options for the relay at `url`. A password is sent only over TLS. */
export const relayOptionsOf = (url: string, mailDomain: string) => ({
  url,
  name: mailDomain,
  requireTLS: new URL(url).password !== '',
  connectionTimeout: 15 * SECOND,
  greetingTimeout: 30 * SECOND,
  socketTimeout: 2 * MINUTE,
});
