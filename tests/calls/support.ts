import type { LiveCall } from '@eme/client/features/calls/live-call';
import type { Device } from '../support/device';
import { until } from '../support/until';
import { StandInRtc } from './stand-in-rtc';

/** A call under a test's eye. */
export function watched(call: LiveCall, rtc: StandInRtc) {
  const state = () => call.state.getState();
  const connectedPeers = () => state().peers.filter(({ status }) => status === 'connected');
  return {
    call,
    rtc,
    state,
    joined: () => until(() => state().view),
    connectedTo: (count: number) =>
      until(() => connectedPeers().length === count && state().peers.length === count && state().connectedAt),
    /** The problem if it failed, and otherwise how it ended. */
    ended: () => until(() => state().ending).then(() => state().problem ?? state().ending),
  };
}

export const join = (device: Device, room, callId?: string, rtc = new StandInRtc()) =>
  watched(device.session.calls.join({ room, kind: 'video', callId }, rtc), rtc);

export const dial = (device: Device, conversationId: string, rtc?: StandInRtc) =>
  join(device, { conversationId }, undefined, rtc);

export const ringOn = (device: Device) => device.session.calls.rings.incoming.getState();

export const rung = (device: Device) => until(() => ringOn(device)).then(() => ringOn(device));

export async function answer(device: Device) {
  const { conversationId, id } = await rung(device);
  return join(device, { conversationId }, id);
}

/** Waits for this many lines of calls in the chat, and gives their results. */
export async function callLines(device: Device, chatId: string, count: number) {
  const results = async () =>
    (await device.timeline(chatId)).flatMap((item) => (item.type === 'call' ? item.result : []));
  await until(async () => (await results()).length >= count);
  return results();
}

export const noticeTypes = (device: Device) => device.core.notices.table.all().map(({ type }) => type);
