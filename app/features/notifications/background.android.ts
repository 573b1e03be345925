import { coalesce } from '@eme/client/core/concurrency';
import type { LiveCall } from '@eme/client/features/calls/live-call';
import { AppRegistry, AppState } from 'react-native';
import notifyKit from 'react-native-notify-kit';
import { client, launched } from '@/core/client';
import { platform } from '@/core/platform/platform';
import { usePreferences } from '@/core/preferences';
import {
  cancelAlarm,
  isServiceRunning,
  registerService,
  runService,
  setAlarm,
  stopService,
  type ServiceUse,
} from './android-service';
import type { ConnectionService, StartBackground } from './background-types';

/** The receiver in plugins/with-connection-service.js runs this task after a reboot or an update. */
const START_TASK = 'start-connection';

/**
 * Android silences a microphone or camera that no service stands for, and refuses a type before its permission is
 * given. So each is added once it has opened, and stays until the call ends.
 */
const callUses = new Set<ServiceUse>();
/** What the service was last started for. */
let started = '';

const alignService = coalesce(async () => {
  const { session } = client;
  if (client.state.getState().status === 'starting') return;
  const staysConnected = session !== undefined && usePreferences.getState().staysConnected === true;
  const uses = [...(staysConnected ? (['connection'] as const) : []), ...callUses];
  session?.notifications.setResting(staysConnected && AppState.currentState !== 'active');

  const isAligned = uses.join() === started && (uses.length > 0 || !isServiceRunning());
  if (!isAligned) await (uses.length > 0 ? runService(uses) : stopService());
  started = uses.join();
  await (staysConnected ? setAlarm(callUses.size > 0) : cancelAlarm());
});

/** Android may refuse to start the service from the background. It is tried again when the app comes to the front. */
const align = () => alignService().catch((error: unknown) => platform.reportError(error));

function followCall(call: LiveCall | null) {
  call?.state.subscribe(({ own, ending }) => {
    const before = callUses.size;
    for (const source of ['microphone', 'camera'] as const) if (own[source]) callUses.add(source);
    if (ending) callUses.clear();
    if (callUses.size !== before) void align();
  });
}

async function wake() {
  await launched();
  await align();
  await client.session?.notifications.catchUp();
}

export const startBackground: StartBackground = () => {
  registerService(wake);
  AppRegistry.registerHeadlessTask(START_TASK, () => wake);
  client.state.subscribe((state) => {
    if (state.status === 'signed-in') state.session.calls.current.subscribe(followCall);
    void align();
  });
  usePreferences.subscribe((now, before) => now.staysConnected !== before.staysConnected && void align());
  AppState.addEventListener('change', () => void align());
};

export const stayConnected: ConnectionService = {
  isBatteryLimited: () => notifyKit.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifyKit.openBatteryOptimizationSettings(),
};
