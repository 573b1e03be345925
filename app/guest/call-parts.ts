import type { Stream } from '@eme/client/features/calls/rtc';
import { createElement, MicOff, type IconNode } from 'lucide';
import { words } from './call-texts';
import { element, fill } from './dom';

const iconOf = (shape: IconNode) => createElement(shape, { 'aria-hidden': 'true' });

/** Setting the same stream again would start it afresh. */
export function play(player: HTMLMediaElement, stream: Stream | undefined) {
  const source = (stream ?? null) as MediaStream | null;
  if (player.srcObject !== source) player.srcObject = source;
  player.hidden = !stream;
}

interface TileState {
  isShown: boolean;
  stream?: Stream;
  status?: string;
  isMuted?: boolean;
}

export function createTile(look: 'person' | 'screen' | 'own', name: string) {
  const video = element('video', { autoplay: true, playsInline: true, muted: true, 'aria-hidden': 'true' });
  const [status, tag] = [element('p', { role: 'status' }), element('span', { className: 'tag' })];
  const node = element('div', { className: `tile ${look}`, role: 'group' }, video, status, tag);
  function show(state: TileState) {
    node.hidden = !state.isShown;
    node.setAttribute('aria-label', state.isMuted ? `${name}, ${words.muted}` : name);
    play(video, state.stream);
    if (status.textContent !== (state.status ?? '')) status.textContent = state.status ?? '';
    fill(tag, state.isMuted === true && iconOf(MicOff), element('bdi', {}, name));
  }
  return { node, show };
}

export function createControl(label: string, onclick: () => unknown) {
  const circle = element('span', { className: 'circle' });
  const node = element('button', { type: 'button', onclick }, circle, label);
  /** With `isOn` it is a toggle. */
  function show(shape: IconNode, isOn?: boolean) {
    fill(circle, iconOf(shape));
    if (isOn !== undefined) node.setAttribute('aria-pressed', String(isOn));
  }
  return { node, show };
}
