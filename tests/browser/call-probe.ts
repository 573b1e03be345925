import { expect, type Page } from '@playwright/test';

export const PERMITTED = { permissions: ['camera', 'microphone', 'notifications'], serviceWorkers: 'allow' as const };

// A string, because it must reach the page exactly as written, whatever compiles this file.
const WATCH = `
  window.probe = { connections: [], tracks: [] };
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) { super(configuration); probe.connections.push(this); }
  };
  for (const name of ['getUserMedia', 'getDisplayMedia']) {
    const real = navigator.mediaDevices[name].bind(navigator.mediaDevices);
    navigator.mediaDevices[name] = async (constraints) => {
      const stream = await real(constraints);
      probe.tracks.push(...stream.getTracks());
      return stream;
    };
  }
  undefined`;

const MEASURE = `Promise.all(probe.connections.filter((each) => each.connectionState === 'connected').map(async (each) => {
  const stats = await each.getStats();
  const all = [...stats.values()];
  const [audio, camera, screen] = ['0', '1', '2'].map((mid) => all.find((at) => at.type === 'inbound-rtp' && at.mid === mid));
  const transport = all.find((at) => at.type === 'transport');
  const pair = stats.get(transport.selectedCandidatePairId);
  return {
    audioBytes: audio?.bytesReceived ?? 0,
    cameraFrames: camera?.framesDecoded ?? 0,
    screenFrames: screen?.framesDecoded ?? 0,
    route: [pair?.localCandidateId, pair?.remoteCandidateId].map((id) => stats.get(id)?.candidateType).join(),
    iceName: transport.iceLocalUsernameFragment,
  };
}))`;

type Counter = 'audioBytes' | 'cameraFrames' | 'screenFrames';

/** Watches the real connections and captures that a page makes from now on. */
export async function probe(page: Page) {
  await page.evaluate(WATCH);
  const measure = () => page.evaluate<(Record<Counter, number> & { route: string; iceName: string })[]>(MEASURE);
  return {
    measure,
    connections: () => page.evaluate<number>('probe.connections.length'),
    captures: () =>
      page.evaluate<string[]>(
        `probe.tracks.filter((at) => at.readyState === 'live').map((at) => at.kind + (at.enabled ? '' : ' off'))`,
      ),
    /** Waits until these counters have risen on this many connections. */
    async receives(counters: Counter[], peers = 1) {
      const before = await measure();
      const hasRisen = (now, index: number) => counters.every((name) => now[name] > (before[index]?.[name] ?? 0));
      await expect.poll(async () => (await measure()).filter(hasRisen).length, { intervals: [200] }).toBe(peers);
    },
  };
}

/** Waits until the tile of this name plays a picture. */
export async function seesPicture(page: Page, name: string | RegExp) {
  const video = page.getByRole('group', { name }).locator('video').first();
  await expect(video).toBeVisible();
  await expect.poll(() => video.evaluate((at: HTMLVideoElement) => at.videoWidth > 0 && !at.paused)).toBe(true);
}
