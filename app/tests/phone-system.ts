// A stand-in for how a phone treats an app that is not in front. Timers freeze, as React Native's do on Android and as
// everything does on iOS, unless a headless task runs or iOS has granted time. The JavaScript of react-native-notify-kit
// and react-native-background-actions is the real one: only their native halves are played here, after their source.

// These are read once, since a timer may still fire when Jest no longer loads modules.
const { AppRegistry, AppState, NativeModules, Platform } = require('react-native');

const realSetTimeout = globalThis.setTimeout;
const realClearTimeout = globalThis.clearTimeout;
/** Timers whose time has come while the app was frozen. */
const overdue = new Map();
/** The reasons that the app may run in the background. */
const holds = new Set();
const stateListeners = new Set<(state: string) => void>();
const headlessTasks = new Map();

const isFrozen = () => AppState.currentState !== 'active' && holds.size === 0;

globalThis.setTimeout = (run, delayMs, ...rest) => {
  // React Native runs a timer of no length at once, even in the background.
  const timer = realSetTimeout(() => (delayMs && isFrozen() ? overdue.set(timer, run) : run(...rest)), delayMs);
  return timer;
};
globalThis.clearTimeout = (timer) => {
  overdue.delete(timer);
  realClearTimeout(timer);
};

function thaw() {
  for (const [timer, run] of overdue) {
    overdue.delete(timer);
    run();
  }
}

function hold(reason: unknown) {
  holds.add(reason);
  thaw();
}

async function holdDuring(work: () => Promise<unknown>) {
  hold(work);
  try {
    return await work();
  } finally {
    holds.delete(work);
  }
}

AppState.currentState = 'active';
AppState.addEventListener = (_type, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};
AppRegistry.registerHeadlessTask = (name, provider) => void headlessTasks.set(name, provider);

const runHeadless = (name: string, data = {}) => holdDuring(() => headlessTasks.get(name)()(data));

const [DELIVERED, TRIGGER_CREATED] = [3, 7];
const tell = (type: number, notification) =>
  AppState.currentState === 'active'
    ? Promise.resolve()
    : runHeadless('app.notifee.notification-event', { type, detail: { notification } });

function showService(notification) {
  const isStarting = !phoneSystem.service;
  phoneSystem.service = notification;
  if (isStarting) void runHeadless('app.notifee.foreground-service-headless-task', { notification });
  return tell(DELIVERED, notification);
}

export const phoneSystem = {
  /** The notification of Android's foreground service, while that runs. */
  service: undefined,
  alarm: undefined,
  alarmsSet: 0,
  isBatteryLimited: true,
  isFrozen,
  hold,
  holdDuring,
  release: (reason: unknown) => void holds.delete(reason),
  runHeadless,
  ringAlarm: () => showService(phoneSystem.alarm.notification),
  /** A wait that goes on while the app is frozen. */
  pause: (ms: number) => new Promise((resolve) => realSetTimeout(resolve, ms)),
  moveApp(state: 'active' | 'background') {
    AppState.currentState = state;
    for (const listener of [...stateListeners]) listener(state);
    if (state === 'active') thaw();
  },
};

const emitter = { addListener() {}, removeListeners() {} };

// Each library is linked on one system only, so using it on the other fails here as it would there.
if (Platform.OS === 'android') {
  NativeModules.NotifeeApiModule = {
    ...emitter,
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    createChannel: async () => undefined,
    displayNotification: async (notification) => void showService(notification),
    stopForegroundService: async () => void (phoneSystem.service = undefined),
    async createTriggerNotification(notification, trigger) {
      phoneSystem.alarm = { notification, trigger };
      phoneSystem.alarmsSet += 1;
      realSetTimeout(() => tell(TRIGGER_CREATED, notification));
    },
    cancelAllNotificationsWithIds: async () => void (phoneSystem.alarm = undefined),
    isBatteryOptimizationEnabled: async () => phoneSystem.isBatteryLimited,
    openBatteryOptimizationSettings: async () => void (phoneSystem.isBatteryLimited = false),
  };
} else {
  NativeModules.RNBackgroundActions = {
    ...emitter,
    start: async () => hold('extra time'),
    stop: async () => void holds.delete('extra time'),
  };
}
