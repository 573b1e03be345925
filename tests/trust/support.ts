import type { Device } from '../support/device';

/** A chat as a person would read it: each message's text, and the name of every other line. */
export const linesOf = async (device: Device, chatId: string) =>
  (await device.timeline(chatId)).map((item: any) => {
    const line = item.content?.text ?? item.notice ?? item.reason ?? item.type;
    return item.fromUnlistedDevice ? `marked: ${line}` : line;
  });

/** The ids of the devices that have a wrap in anything that this device has sent since `from`. */
export function wrappedBy(device: Device, from = 0) {
  const sent = device.traffic.slice(from).filter((text) => text.includes('"wraps"'));
  return new Set(sent.flatMap((text) => [...text.matchAll(/"deviceId":"(\w+)","counter"/g)].map(([, id]) => id)));
}

export const isSignedOut = (device: Device) => device.client.state.getState().status === 'signed-out';

/** Has the device act as if it were approved, as an intruder's own program would. */
export async function actAsIfListed(device: Device) {
  const { core } = device;
  Object.defineProperty(core.deviceLists, 'isListed', { value: true });
  await core.deviceLists.refresh([core.userId]);
}
