import type { Check, Checkup } from '../../core/checkup/check';
import { StartupError } from '../../core/settings';
import { dkimRecordOf } from './dkim';

/** A name with no such record gives none. Any other failure says nothing of the records. */
const orNone = <Found>(lookup: Promise<Found[]>) =>
  lookup.catch(({ code }: NodeJS.ErrnoException): Found[] => {
    if (code === 'ENODATA' || code === 'ENOTFOUND') return [];
    throw new StartupError(`The DNS server gave no answer (${code}). Name another with --dns.`);
  });

async function textsAt({ dns }: Checkup, name: string, start: RegExp) {
  return (await orNone(dns.resolveTxt(name))).map((parts) => parts.join('')).filter((text) => start.test(text));
}

/** Receivers ignore a policy that is stated twice. */
async function checkPolicy(checkup: Checkup, name: string, start: RegExp, example: string) {
  const [policy, second] = await textsAt(checkup, name, start);
  if (!policy) throw new StartupError(`Add a TXT record at ${name}, such as "${example}".`);
  if (second) throw new StartupError(`${name} has more than one such TXT record. Merge them into one.`);
  return `${name} says "${policy}".`;
}

async function checkMx({ dns, settings: { MAIL_DOMAIN } }: Checkup) {
  const hosts = (await orNone(dns.resolveMx(MAIL_DOMAIN))).map(({ exchange }) => exchange).filter(Boolean);
  if (hosts.length === 0) throw new StartupError(`Add an MX record at ${MAIL_DOMAIN} that names this host.`);
  const found = [];
  for (const host of hosts) {
    const addresses = [...(await orNone(dns.resolve4(host))), ...(await orNone(dns.resolve6(host)))];
    if (addresses.length === 0) throw new StartupError(`The MX record names ${host}. Add an A record there.`);
    found.push(`${host} (${addresses.join(', ')})`);
  }
  return `Mail for ${MAIL_DOMAIN} goes to ${found.join(' and ')}.`;
}

const keyIn = (record: string) => /(?:^|;)p=([^;]*)/.exec(record.replace(/\s/g, ''))?.[1];

async function checkDkim(checkup: Checkup) {
  const { db, settings } = checkup;
  const hasStarted = db && (await db.introspection.getTables()).some(({ name }) => name === 'meta');
  if (!hasStarted) throw new StartupError('There is no key yet. Start the server once, and run this again.');
  const { name, value } = await dkimRecordOf({ db, settings });
  const published = await textsAt(checkup, name, /p\s*=/);
  if (!published.map(keyIn).includes(keyIn(value)))
    throw new StartupError(`Set the TXT record at ${name} to "${value}".`);
  return `${name} holds this server's key.`;
}

export function dnsChecks(checkup: Checkup): Check[] {
  const domain = checkup.settings.MAIL_DOMAIN;
  if (domain.endsWith('.test'))
    return [{ subject: 'Mail domain', run: () => `Not set up. Mail from outside cannot reach ${domain}.` }];
  return [
    { subject: 'MX', run: () => checkMx(checkup) },
    { subject: 'SPF', run: () => checkPolicy(checkup, domain, /^v=spf1(\s|$)/i, 'v=spf1 ip4:RELAY_ADDRESS -all') },
    { subject: 'DKIM', run: () => checkDkim(checkup) },
    { subject: 'DMARC', run: () => checkPolicy(checkup, `_dmarc.${domain}`, /^v=DMARC1/, 'v=DMARC1; p=quarantine') },
  ];
}
