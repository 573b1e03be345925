import { addCapsulesEndpoint, lookUpCapsulesEndpoint, lookUpKemKeysEndpoint } from '@eme/protocol/core/capsules';
import { defineEndpoint } from '@eme/protocol/core/contract';
import {
  acceptedDayKeysEndpoint,
  extendListEndpoint,
  lookUpDevicesEndpoint,
  registerDeviceEndpoint,
} from '@eme/protocol/core/devices';
import { Refusal } from '@eme/protocol/core/errors';
import { listLogsEndpoint, readLogsEndpoint, reportSyncedEndpoint } from '@eme/protocol/core/logs';
import {
  classOfSlot,
  recoverableDigestsEndpoint,
  SETTINGS_SLOT,
  stateChangesEndpoint,
  writeStateEndpoint,
} from '@eme/protocol/core/sealed-state';
import { HISTORY_COOKIE, refreshEndpoint } from '@eme/protocol/core/session';
import { DAY, HOUR, SECOND } from '@eme/protocol/core/time';
import { z } from 'zod';
import type { Context, Registries } from './context';
import { thinCapsules } from './devices/capsule-quota';
import { addCapsules, CAPSULES_JOB, eraseSpentCapsules, lookUpCapsules, lookUpKemKeys } from './devices/capsules';
import { CLEARING_JOB, clearRetiredDevices } from './devices/clearing';
import { oldestAcceptedOf } from './devices/day-keys';
import { markDormantDevices } from './devices/dormancy';
import { addListEntries } from './devices/list';
import { rosterOf } from './devices/queries';
import { createSeenPath, registerDevice } from './devices/service';
import { openApiOf } from './http/openapi';
import { done } from './http/router';
import { pruneLogs } from './logs/prune';
import { listLogs, readLogs } from './logs/read';
import { refreshSession, requireListed, sweepSessions } from './sessions';
import { recoverableDigestsOf, stateChanges } from './state/changes';
import { settingsRules } from './state/rules';
import { sweepExpiredStates } from './state/sweep';
import { writeState } from './state/write';

/** Browsers keep no cookie for longer. */
const COOKIE_LIFETIME_MS = 400 * DAY;

const healthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/healthz',
  summary: 'Answer 200 when the server is ready',
  access: 'public',
  input: z.object({}),
  reply: z.object({ ready: z.literal(true) }),
});

export function registerCore(context: Context, { router, stateRules }: Registries) {
  const { db, jobs } = context;

  router.on(healthEndpoint, async () => {
    await db.selectFrom('meta').select('name').execute();
    return { ready: true as const };
  });
  let openApi: object | undefined;
  router.app.get('/openapi.json', () => (openApi ??= openApiOf(router.endpoints)));

  router.on(refreshEndpoint, ({ refreshToken, proof }) => refreshSession(context, refreshToken, proof));
  router.on(registerDeviceEndpoint, (registration, caller) => registerDevice(context, caller, registration));
  router.on(acceptedDayKeysEndpoint, async (_input, { deviceId }) => {
    const device = await db.selectFrom('devices').selectAll().where('id', '=', deviceId).executeTakeFirstOrThrow();
    return { oldestAccepted: oldestAcceptedOf(device, context.now()) };
  });
  router.on(lookUpDevicesEndpoint, ({ userIds }) => rosterOf(db, userIds));
  router.on(extendListEndpoint, (request, caller) => done(addListEntries(context, caller, request)));
  router.on(lookUpKemKeysEndpoint, async ({ ids }) => ({ keys: await lookUpKemKeys(db, ids) }));
  router.on(addCapsulesEndpoint, (request, caller) => done(addCapsules(context, caller, request)));
  router.on(lookUpCapsulesEndpoint, async ({ names }, { userId }) => ({
    capsules: await lookUpCapsules(db, userId, names),
  }));

  router.on(listLogsEndpoint, ({ after }, caller) => listLogs(db, caller, after));
  router.on(readLogsEndpoint, async ({ cursors }, caller) => ({ logs: await readLogs(db, caller, cursors) }));
  const noteSeen = createSeenPath(context);
  router.on(reportSyncedEndpoint, async ({ until }, { deviceId }, { reply }) => {
    reply.header('set-cookie', `${HISTORY_COOKIE}=1; Path=/; Max-Age=${COOKIE_LIFETIME_MS / SECOND}; SameSite=Lax`);
    await noteSeen(deviceId, until);
    return {};
  });

  stateRules.set(SETTINGS_SLOT, settingsRules);
  router.on(writeStateEndpoint, async (request, caller) => {
    const rules = stateRules.get(classOfSlot(request.slot));
    if (!rules) throw new Refusal('not_found');
    await requireListed(db, caller);
    return writeState(context, rules, caller, request);
  });
  router.on(stateChangesEndpoint, ({ classes, known }, { deviceId }) =>
    stateChanges(context, deviceId, classes, known),
  );
  router.on(recoverableDigestsEndpoint, async (_input, { userId }) => ({
    digests: await recoverableDigestsOf(context, userId),
  }));

  jobs.every(20 * SECOND, 'erase expired state', () => sweepExpiredStates(context));
  jobs.every(HOUR, 'mark dormant devices', () => markDormantDevices(context));
  jobs.every(HOUR, CAPSULES_JOB, () => eraseSpentCapsules(context));
  jobs.every(HOUR, CLEARING_JOB, () => clearRetiredDevices(context));
  jobs.every(HOUR, 'sweep sessions', () => sweepSessions(context));
  jobs.every(6 * HOUR, 'prune logs', () => pruneLogs(context));
  jobs.every(6 * HOUR, 'thin capsules', () => thinCapsules(context));
}
