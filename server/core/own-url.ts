import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerSettings } from './settings';

/** Where the server listens or, with none running, where it would. */
export function listeningUrlOf({ HOST, PORT }: ServerSettings, server?: Server) {
  const { address, port } = (server?.address() as AddressInfo | null) ?? { address: HOST, port: PORT };
  // Browsers grant WebCrypto to localhost, but not to the wildcard address.
  const host = ['0.0.0.0', '::'].includes(address) ? 'localhost' : address.includes(':') ? `[${address}]` : address;
  return `http://${host}:${port}`;
}

/** The start of every link that leaves the server. Never from a request, or a forged Host header could choose where it leads. */
export const publicUrlOf = (settings: ServerSettings, server?: Server) =>
  settings.PUBLIC_URL ?? listeningUrlOf(settings, server);
