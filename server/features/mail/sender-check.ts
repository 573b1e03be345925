import dns from 'node:dns';
import { SECOND } from '@eme/protocol/core/time';
import { domainOf } from '@eme/protocol/features/mail/address';
import { domainToASCII } from 'node:url';
import ipaddr from 'ipaddr.js';
import type { AuthenticateOptions, AuthenticateResult } from 'mailauth';
import type { Context } from '../../core/context';
import { openPart, type StoredMail } from './contents';
import type { Origin } from './delivery';

const CHECK_TIMEOUT_MS = 10 * SECOND;

function proves({ dmarc, dkim, spf, dmarcSkipReason }: AuthenticateResult, domain: string) {
  const checked = dkim.headerFrom.map((address) => domainToASCII(domainOf(address)));
  if (dmarcSkipReason || checked.some((each) => each !== domain)) return false;
  // A signature with `l=` that stops short of the end says nothing of the text that follows, which anyone may have added.
  if (dmarc && dmarc.status.result !== 'none')
    return dmarc.status.result === 'pass' && Boolean(dmarc.alignment?.spf.result || !dmarc.alignment?.dkim.underSized);
  // The domain has no DMARC record, so SPF or DKIM must speak for it directly.
  const isAligned = (other = '') => domain === other.toLowerCase() || other.toLowerCase().endsWith(`.${domain}`);
  return (
    (spf && spf.status.result === 'pass' && isAligned(spf.domain)) ||
    dkim.results.some(({ status }) => status.result === 'pass' && status.aligned && !status.underSized)
  );
}

const isRejected = ({ dmarc }: AuthenticateResult) =>
  dmarc && dmarc.status.result === 'fail' && dmarc.policy === 'reject';

/** Whether a mail from outside is from whom it says, or its domain asks us to refuse it. A check that does not end in time proves nothing. */
export async function checkSender(
  context: Context,
  mail: StoredMail,
  connection: { ip: string } & Pick<AuthenticateOptions, 'helo' | 'sender'>,
): Promise<Origin | 'rejected'> {
  const { MAIL_DOMAIN } = context.settings;
  const domain = domainToASCII(domainOf(mail.heading.from)).replace(/\.$/, '');
  if (!mail.hasOneSender || !domain || domain === MAIL_DOMAIN) return 'suspect';
  // Nothing can be checked without DNS, so only the operator's own machine is believed.
  if (MAIL_DOMAIN.endsWith('.test')) return ipaddr.process(connection.ip).range() === 'loopback' ? 'proven' : 'suspect';

  // The library is loaded here because it takes a while, and a server on a .test name never needs it.
  const { authenticate } = await import('mailauth');
  let timer: NodeJS.Timeout | undefined;
  const outOfTime = new Promise<never>(
    (_, reject) => (timer = setTimeout(reject, CHECK_TIMEOUT_MS, new Error('late'))),
  );
  const resolver = (name: string, type: string) => Promise.race([outOfTime, dns.promises.resolve(name, type)]);
  const options = { ...connection, mta: MAIL_DOMAIN, disableArc: true, disableBimi: true, resolver };
  const checking = openPart(context, mail.contentId).then((raw) => authenticate(raw, options as AuthenticateOptions));
  try {
    const result = await Promise.race([checking, outOfTime]);
    if (isRejected(result)) return 'rejected';
    return proves(result, domain) ? 'proven' : 'suspect';
  } catch {
    return 'suspect';
  } finally {
    clearTimeout(timer);
  }
}
