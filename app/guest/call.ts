import '@/core/configure-zod';
import { scriptKem } from '@eme/client/core/keys/kems';
import { joinAsGuest } from '@eme/client/features/calls/guest';
import type { CallState, LiveCall } from '@eme/client/features/calls/live-call';
import { Mic, MicOff, PhoneOff, ScreenShare, Video, VideoOff } from 'lucide';
import { random } from '@/core/platform/random.web';
import { socketPlatform } from '@/core/platform/socket-platform';
import { rtc } from '@/features/calls/rtc.web';
import { createControl, createTile, play } from './call-parts';
import { callProblemText, withName, words } from './call-texts';
import { element, warning } from './dom';

function createScreen(call: LiveCall, ownerName: string) {
  const owner = createTile('person', ownerName);
  const screen = createTile('screen', withName(words.screenOf, ownerName));
  const own = createTile('own', words.you);
  const mute = createControl(words.mute, () => call.toggle('microphone'));
  const camera = createControl(words.camera, () => call.toggle('camera'));
  const share = createControl(words.shareScreen, () => call.toggle('screen'));
  const hangUp = createControl(words.hangUp, () => call.hangUp());
  const [trouble, sharing] = [warning(), element('p', { className: 'sharing', role: 'status' })];
  const sound = element('audio', { autoplay: true });
  const node = element(
    'dialog',
    // A stray Escape does not hang up. A browser lets the second one through, and that does.
    { className: 'call', 'aria-labelledby': 'call-title', oncancel: () => false, onclose: () => call.hangUp() },
    element('h2', { id: 'call-title', tabIndex: -1, autofocus: true, dir: 'auto' }, ownerName),
    trouble,
    sharing,
    element('div', { className: 'tiles' }, screen.node, owner.node, own.node),
    element('div', { className: 'controls' }, mute.node, camera.node, share.node, hangUp.node),
    sound,
  );

  function show({ view, own: streams, isMuted, peers: [peer], problem }: CallState) {
    const theirs = peer?.status === 'connected' ? peer.streams : undefined;
    const waiting = view ? withName(words.waitingFor, ownerName) : words.connecting;
    const status = !peer ? waiting : peer.status === 'connected' ? '' : words[peer.status];
    owner.show({ isShown: true, stream: theirs?.camera, status, isMuted: theirs && !theirs.microphone });
    screen.show({ isShown: theirs?.screen !== undefined, stream: theirs?.screen });
    own.show({ isShown: streams.camera !== undefined, stream: streams.camera });
    play(sound, theirs?.microphone);
    mute.show(isMuted ? MicOff : Mic, isMuted);
    camera.show(streams.camera ? Video : VideoOff, streams.camera !== undefined);
    share.show(ScreenShare, streams.screen !== undefined);
    hangUp.show(PhoneOff);
    trouble.textContent = problem ? callProblemText(problem) : '';
    sharing.textContent = streams.screen ? words.sharing : '';
  }
  return { node, show };
}

const styled = new Promise((settle) => {
  const link = element('link', { rel: 'stylesheet', href: '/guest/call.css', onload: settle, onerror: settle });
  document.head.append(link);
});

/** Covers the page with the call. Resolves, once that is over, with what to say about it. */
export async function runCall(secret: string): Promise<string> {
  await styled;
  const platform = { ...socketPlatform, subtle: window.crypto.subtle, kem: scriptKem, random };
  const joined = await joinAsGuest(platform, rtc, location.origin, secret, 'video');
  if (!joined.ok) return callProblemText(joined.problem.code);
  const { call, ownerName } = joined.value;
  const { node, show } = createScreen(call, ownerName);
  // A guest's key goes with the page, so closing it hangs up. The link lets them in again.
  const hangUp = () => call.hangUp();
  addEventListener('pagehide', hangUp);
  document.body.append(node);
  node.showModal();

  return new Promise((resolve) => {
    function follow(state: CallState) {
      if (!state.ending) return show(state);
      removeEventListener('pagehide', hangUp);
      node.close();
      node.remove();
      resolve(state.problem ? callProblemText(state.problem) : words[state.ending]);
    }
    call.state.subscribe(follow);
    follow(call.state.getState());
  });
}
