import { CHECK_SILENT_AFTER_MS, REQUEST_TIMEOUT_MS } from '@eme/protocol/core/socket';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eventually, twoFriends } from '../support/setup';
import { until } from '../support/until';

test('a device whose timers are frozen keeps its socket by answering the server, and one that cannot is dropped', async () => {
  const { world, ada, bo } = await twoFriends();
  // A write that met the jump in time would have its device ask for the time, and so speak.
  await until(() => [ada, bo].every(({ core }) => core.deviceLists.table.all().length === 2));
  for (const device of [ada, bo]) await device.core.settings.flush();
  const elapsed = performance.now.bind(performance);
  let skippedMs = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => elapsed() + skippedMs);
  onTestFinished(() => clock.mockRestore());
  async function sleep(ms: number) {
    skippedMs += ms;
    world.advance(ms);
    await world.runJobs();
  }
  const pingsOf = (device) => device.traffic.filter((text) => text.includes('"type":"ping"')).length;
  const drops = [];
  for (const device of [ada, bo]) device.core.connection.dropped.listen(() => drops.push(device.handle));
  bo.faults.incoming = (frame) => (frame.type === 'socket.check' ? [] : [frame]);

  await sleep(CHECK_SILENT_AFTER_MS / 2);
  const pings = pingsOf(ada);
  await sleep(CHECK_SILENT_AFTER_MS / 2);
  await eventually(() => pingsOf(ada)).toBe(pings + 1);
  await ada.core.connection.checkTime();

  await sleep(3 * REQUEST_TIMEOUT_MS);
  await eventually(() => drops).toEqual(['bo']);
  expect(ada.core.connection.status.getState()).toBe('online');
});
