import {
  declineCallCommand,
  GUEST_SOCKET_PATH,
  joinCallCommand,
  leaveCallCommand,
  listCallsEndpoint,
  relayAccessCommand,
  signalCommand,
  stayInCallCommand,
} from '@eme/protocol/features/calls/api';
import { CHECK_INTERVAL_MS } from '@eme/protocol/features/calls/call';
import type { ServerFeature } from '../../core/context';
import { Commands } from '../../core/socket/commands';
import { serveCommands } from '../../core/socket/gateway';
import { requireListed } from '../../core/sessions';
import { callChecks } from './checks';
import { guestGreeter } from './guest-socket';
import { checkCalls, declineCall, joinCall, leaveCall, listCalls, peersOf, relaySignal, stayInCall } from './service';
import { callsMigrations } from './tables';
import { createRelayAccess } from './turn';

const nothing = () => ({});

export const callsFeature: ServerFeature = {
  migrations: callsMigrations,
  checks: callChecks,
  register(context, { router, commands }) {
    const { db, jobs, limits } = context;
    const relayAccessFor = createRelayAccess(context);
    // All that a guest can do is be in a call.
    const guestCommands = new Commands(limits);

    for (const each of [commands, guestCommands]) {
      each.on(
        joinCallCommand,
        async (joining, caller) => {
          // A device that waits for approval can take meetings, which the password opens anyway.
          if ('conversationId' in joining.room) await requireListed(db, caller);
          return joinCall(context, joining, caller);
        },
        'call',
      );
      each.on(stayInCallCommand, (staying, { userId }) => stayInCall(context, staying, userId));
      each.on(leaveCallCommand, ({ callId, participantId }, { userId }) =>
        leaveCall(context, callId, userId, participantId).then(nothing),
      );
      each.on(signalCommand, (envelope, caller) => relaySignal(context, envelope, caller).then(nothing));
      each.on(relayAccessCommand, ({ callId }, caller) =>
        peersOf(db, callId, caller).then(() => relayAccessFor(callId)),
      );
    }
    commands.on(declineCallCommand, async ({ callId }, caller) => {
      await requireListed(db, caller);
      return declineCall(context, callId, caller.userId).then(nothing);
    });
    router.on(listCallsEndpoint, async (_input, { userId }) => ({ items: await listCalls(db, userId) }));
    serveCommands(router.app, context, GUEST_SOCKET_PATH, guestGreeter(context), guestCommands);
    jobs.every(CHECK_INTERVAL_MS, 'check calls', () => checkCalls(context));
  },
};
