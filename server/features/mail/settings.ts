import { normalizeHandle } from '@eme/protocol/features/account/fields';
import { z } from 'zod';
import type { Context } from '../../core/context';
import { portSchema, readEnvironment } from '../../core/settings';

const COUNT_HINT = 'must be a whole number';

const schema = z.object({
  SMTP_HOST: z.string().default('127.0.0.1'),
  SMTP_PORT: portSchema.default(2525),
  SMTP_TLS_CERT: z.string().optional(),
  SMTP_TLS_KEY: z.string().optional(),
  SMTP_RELAY_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// address' })
    .optional(),
  MAIL_DAILY_RECIPIENTS: z.coerce.number(COUNT_HINT).int(COUNT_HINT).min(0, COUNT_HINT).default(200),
  MAIL_POSTMASTER: z.string().overwrite(normalizeHandle).optional(),
});

export const mailSettingsOf = ({ environment }: Pick<Context, 'environment'>) => readEnvironment(schema, environment);
