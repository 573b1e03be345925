import { SECOND } from '@eme/protocol/core/time';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { client, launched } from '@/core/client';
import type { StartBackground } from './background-types';

const CATCH_UP_TASK = 'catch-up';
/** This is the least that iOS is asked to wait. It chooses the time itself, and often waits for hours. */
const CATCH_UP_MINUTES = 15;
/** Previews are opened just after their messages are stored. */
const PREVIEW_TIME_MS = SECOND;
/** The library wants the words and the icon of an Android notification, and iOS shows neither. */
const EXTRA_TIME = { taskName: 'finish-sending', taskTitle: '', taskDesc: '', taskIcon: { name: '', type: '' } };

/** Asks iOS for the half minute that it gives an app to finish its work, and hands it back as soon as that is done. */
function finishSending() {
  const notifications = client.session?.notifications;
  if (!notifications?.hasSomethingToSend || BackgroundActions.isRunning()) return;
  void BackgroundActions.start(() => notifications.finishSending(), EXTRA_TIME);
}

export const startBackground: StartBackground = (presented) => {
  defineTask(CATCH_UP_TASK, async () => {
    await launched();
    const notifications = client.session?.notifications;
    await Promise.all([notifications?.catchUp(), notifications?.finishSending()]);
    await new Promise((resolve) => setTimeout(resolve, PREVIEW_TIME_MS));
    await presented();
    return BackgroundTaskResult.Success;
  });
  client.state.subscribe(({ status }) => {
    if (status === 'signed-in') void registerTaskAsync(CATCH_UP_TASK, { minimumInterval: CATCH_UP_MINUTES });
    if (status === 'signed-out') void unregisterTaskAsync(CATCH_UP_TASK);
  });
  AppState.addEventListener('change', (state) => state === 'background' && finishSending());
};

export const stayConnected = undefined;
