import ipaddr from 'ipaddr.js';
import { createTurnClient, type Message } from 'werift-ice';
import { StartupError } from '../../core/settings';
import { describeTrouble } from '../../core/trouble';
import { TURN_URL } from './turn';

const CHECK_SECRET = 'Give coturn use-auth-secret, with TURN_SECRET as its static-auth-secret, and check both clocks.';

function adviceFor(url: string, error: Error & { response?: Message }) {
  const [code, reason] = (error.response?.getAttributeValue('ERROR-CODE') ?? []) as [number?, string?];
  if (code) return `${url} gave no relay (${code} ${reason}). Check coturn's quotas, and its min-port and max-port.`;
  if (error.message)
    return `${url} does not answer (${describeTrouble(error)}). Check that coturn runs, and that its port is open.`;
  // A refusal of the credentials cannot be authenticated, so the client ignores it, and it looks like silence.
  return `${url} does not answer, or refuses the credentials. Check that its port is open. ${CHECK_SECRET}`;
}

/** Asks for a relay as a call would, and sends nothing through it. */
export async function allocate(url: string, username: string, password: string) {
  const { secure, host = '', port, transport = 'udp' } = TURN_URL.exec(url)?.groups ?? {};
  const address = [host.replace(/^\[|\]$/g, ''), Number(port ?? (secure ? 5349 : 3478))] as const;
  const client = await createTurnClient(
    { address, username, password },
    { transport: secure ? 'tls' : (transport.toLowerCase() as 'udp' | 'tcp') },
  ).catch((error: Error) => {
    throw new StartupError(adviceFor(url, error));
  });
  await client.close();
  const [relayed] = client.relayedAddress;
  const isPrivate = (ip: string) => ipaddr.process(ip).range() !== 'unicast';
  if (isPrivate(relayed) && !isPrivate(client.mappedAddress[0]))
    throw new StartupError(`${url} relays at the private address ${relayed}. Set coturn's external-ip.`);
  return `${url} gave a relay at ${relayed}.`;
}
