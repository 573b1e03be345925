import { isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';

/** What limits count an address as. One IPv6 subscriber has a whole /64. Anything else is given back as it is. */
export function networkOf(address: string) {
  // Most are accounts' ids, which a limit is asked about for every message.
  if (!address.includes(':') || !isIPv6(address)) return address;
  const parsed = ipaddr.process(address.split('%')[0] as string);
  return parsed instanceof ipaddr.IPv6 ? `${parsed.parts.slice(0, 4).join(':')}/64` : parsed.toString();
}
