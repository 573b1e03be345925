import { COUNTERS_PER_WEEK } from '@eme/protocol/core/devices';
import { ENVELOPE_VERSION } from '@eme/protocol/core/envelope/header';
import { openEnvelope } from '@eme/protocol/core/envelope/open';
import { isRefusal, Refusal } from '@eme/protocol/core/errors';
import { randomId } from '@eme/protocol/core/ids';
import type { ServerFrame } from '@eme/protocol/core/socket';
import {
  callChangedEvent,
  callCheckEvent,
  callSignalEvent,
  GUEST_SOCKET_PATH,
  guestHelloCommand,
} from '@eme/protocol/features/calls/api';
import type { CallKind } from '@eme/protocol/features/calls/call';
import { SIGNAL_CLASS, signalSchema } from '@eme/protocol/features/calls/signal';
import { holdKey, makeDayKey, makeIdentity, wholeKeyOf } from '../../core/keys/make-keys';
import { pairKeyInHeader, sealWithOwnCapsule } from '../../core/keys/own-capsule';
import { Link } from '../../core/net/link';
import type { Platform } from '../../core/platform';
import { attempt } from '../../core/result';
import { LiveCall, type Signalling } from './live-call';
import type { Rtc } from './rtc';

export type GuestPlatform = Pick<Platform, 'subtle' | 'kem' | 'random' | 'openSocket' | 'reportError' | 'retryDelayMs'>;

/** The envelope for someone with no account. Their keys are made for one call, and are stored nowhere. */
async function guestSealing(platform: GuestPlatform, guestId: string, identitySecret: string) {
  const dayKey = makeDayKey(platform.random, guestId, identitySecret, COUNTERS_PER_WEEK);
  const held = await holdKey(platform.subtle, dayKey);
  const sender = { version: ENVELOPE_VERSION, senderId: guestId, senderKey: dayKey.signed };
  return {
    prepare: () => Promise.resolve(wholeKeyOf(dayKey)),
    async seal({ key }, scope, signal) {
      const header = { ...sender, class: SIGNAL_CLASS, scope, id: randomId(platform.random) };
      const envelope = await sealWithOwnCapsule(platform, held, key, header, signal);
      if (!envelope) throw new Refusal('bad_signature');
      return envelope;
    },
    async open(_from, scope, delivery) {
      const { header, wrap } = delivery;
      if (header.class !== SIGNAL_CLASS || header.scope !== scope || 'reason' in wrap) return undefined;
      const pairKey = await pairKeyInHeader(platform, header, held);
      const json = pairKey && openEnvelope(delivery, wrap, pairKey);
      return json ? signalSchema.safeParse(JSON.parse(json)).data : undefined;
    },
  } satisfies Partial<Signalling>;
}

/** A booking's guest, from presenting their link until the call ends. */
export function joinAsGuest(platform: GuestPlatform, rtc: Rtc, serverUrl: string, secret: string, kind: CallKind) {
  const { random } = platform;
  const { identityKey, identitySecret } = makeIdentity(random);
  let call: LiveCall | undefined;
  let link: Link;

  function onFrame({ type, data }: ServerFrame) {
    if (type === callChangedEvent.type) call?.onView(callChangedEvent.data.parse(data));
    if (type === callSignalEvent.type) call?.onSignal(callSignalEvent.data.parse(data));
    if (type === callCheckEvent.type) call?.onCheck();
  }

  function connect() {
    link = new Link(platform, serverUrl.replace(/^http/, 'ws') + GUEST_SOCKET_PATH, onFrame);
    return link.request(guestHelloCommand, { secret, identityKey });
  }

  async function stayConnected(live: LiveCall) {
    for (;;) {
      await link.closed;
      live.onServerLost();
      await new Promise((resolve) => setTimeout(resolve, 4 * platform.retryDelayMs));
      if (live.isOver) return;
      await connect().then(
        () => live.onServerBack(),
        (error: unknown) => isRefusal(error) || platform.reportError(error),
      );
    }
  }

  return attempt(async () => {
    const { bookingId, ownerName } = await connect();
    const signalling: Signalling = {
      ...(await guestSealing(platform, bookingId, identitySecret)),
      request: (command, data) => link.request(command, data),
      report: (error) => platform.reportError(error),
    };
    const live = (call = new LiveCall({ room: { bookingId }, kind }, randomId(random), signalling, rtc));
    // Not at once: the server drops what is still unread on a closing socket, which would be the hanging up.
    live.state.subscribe(({ ending }) => ending && setTimeout(() => link.close(), platform.retryDelayMs));
    void stayConnected(live);
    void live.join();
    return { call: live, ownerName };
  });
}
