import type { Check, Checkup } from '../../core/checkup/check';
import { createRelayAccess } from './turn';

async function checkTurn({ environment }: Checkup) {
  const [server] = createRelayAccess({ environment, now: Date.now })('doctor').iceServers;
  if (!server) return 'Not set up. Calls connect only where devices can reach each other directly.';
  // A running server has no use for a TURN client, so it is not loaded at the start.
  const { allocate } = await import('./turn-trial');
  const found = await Promise.all(server.urls.map((url) => allocate(url, server.username, server.credential)));
  return found.join(' ');
}

export const callChecks = (checkup: Checkup): Check[] => [{ subject: 'TURN', run: () => checkTurn(checkup) }];
