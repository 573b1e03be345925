import { readLink } from '@eme/protocol/features/account/links';
import type { startRelay } from './mail';
import { until } from './until';

/** Waits for the next mail that the relay is given, and takes the link out of it. */
export async function nextMailedLink({ received }: Awaited<ReturnType<typeof startRelay>>) {
  await until(() => received.length > 0);
  const { to, mail } = received.shift();
  const url = /^http\S+$/m.exec(mail.text)[0];
  return { to, subject: mail.subject, url, code: readLink(url).code };
}
