import { MINUTE } from '@eme/protocol/core/time';
import { deleteAccountEndpoint } from '@eme/protocol/features/account/credentials';
import {
  endSignInEndpoint,
  listDevicesEndpoint,
  renameDeviceEndpoint,
  takeRecoveryWrapsEndpoint,
} from '@eme/protocol/features/trust/api';
import { answerApprovalEndpoint, offerApprovalEndpoint } from '@eme/protocol/features/trust/approvals';
import {
  cancelWaitEndpoint,
  signOutReasonEndpoint,
  startOverEndpoint,
  withdrawWaitEndpoint,
} from '@eme/protocol/features/trust/waits';
import type { ServerFeature } from '../../core/context';
import { done } from '../../core/http/router';
import { answerApproval, dropFinishedApprovals, offerApproval } from './approvals';
import { guardPhrases, takeRecoveryWraps } from './phrases';
import { endSignIn, overviewOf, renameDevice, signOutReasonOf } from './sign-ins';
import { trustMigrations } from './tables';
import { askToDelete, askToStartOver, makeDueChanges } from './start-over';
import { cancelWait, withdrawWait } from './waits';

export const trustFeature: ServerFeature = {
  migrations: trustMigrations,
  register(context, { router }) {
    router.on(listDevicesEndpoint, (_input, { userId }) => overviewOf(context, userId));
    router.on(renameDeviceEndpoint, ({ id, name }, caller) => done(renameDevice(context, caller, id, name)));
    router.on(endSignInEndpoint, ({ id }, caller) => done(endSignIn(context, caller, id)));
    router.on(signOutReasonEndpoint, (signed, _caller, { request }) => signOutReasonOf(context, request.ip, signed));
    router.on(offerApprovalEndpoint, (offer, caller) => done(offerApproval(context, caller, offer)));
    router.on(answerApprovalEndpoint, (answer, caller) => done(answerApproval(context, caller, answer)));
    router.on(takeRecoveryWrapsEndpoint, ({ recoveryId }, caller) => takeRecoveryWraps(context, caller, recoveryId));
    router.on(startOverEndpoint, (request, caller) => askToStartOver(context, caller, request));
    router.on(deleteAccountEndpoint, ({ password }, caller) => askToDelete(context, caller, password));
    router.on(cancelWaitEndpoint, (signed, _caller, { request }) => done(cancelWait(context, request.ip, signed)));
    router.on(withdrawWaitEndpoint, ({ id }, caller) => done(withdrawWait(context, caller, id)));

    context.hooks.listExtending.add((work, extension) => guardPhrases(context, work, extension));
    context.hooks.devicesChanged.add(dropFinishedApprovals);
    context.jobs.every(MINUTE, 'make the changes that have waited', () => makeDueChanges(context));
  },
};
