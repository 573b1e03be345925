import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import type { Context } from '../../core/context';
import { StartupError } from '../../core/settings';
import { mailSettingsOf } from './settings';

export function readCertificate(context: Pick<Context, 'environment'>) {
  const { SMTP_TLS_CERT, SMTP_TLS_KEY } = mailSettingsOf(context);
  if (!SMTP_TLS_CERT && !SMTP_TLS_KEY) return undefined;
  if (!SMTP_TLS_CERT || !SMTP_TLS_KEY) throw new StartupError('Set both SMTP_TLS_CERT and SMTP_TLS_KEY, or neither.');
  try {
    const certificate = { cert: readFileSync(SMTP_TLS_CERT), key: readFileSync(SMTP_TLS_KEY) };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new StartupError(`SMTP_TLS_CERT and SMTP_TLS_KEY cannot be used: ${(error as Error).message}.`);
  }
}
