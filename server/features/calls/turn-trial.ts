import ipaddr from 'ipaddr.js';
import { createTurnClient, type Message } from 'werift-ice';
import { StartupError } from '../../core/settings';
import { describeTrouble } from '../../core/trouble';
import { TURN_URL } from './turn';

const UNAUTHORIZED = 401;

function adviceFor(url: string, error: Error & { response?: Message }) {
  const [code, reason] = (error.response?.getAttributeValue('ERROR-CODE') ?? []) as [number?, string?];
  if (code === UNAUTHORIZED)
    return `${url} refused the credentials. Give coturn use-auth-secret, with TURN_SECRET as its static-auth-secret, and check both clocks.`;
  if (code) return `${url} gave no relay (${code} ${reason}). Check coturn's quotas, and its min-port and max-port.`;
  return `${url} does not answer (${describeTrouble(error) || 'timed out'}). Check that coturn runs, and that its port is open.`;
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
