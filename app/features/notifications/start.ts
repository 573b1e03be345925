import { AppState } from 'react-native';
import { client, launched } from '@/core/client';
import { startBackground } from './background';
import { openNotice } from './open-notice';
import { presentNotices, storeAnswer } from './present';
import { system } from './system';

export const isInFront = () => AppState.currentState === 'active';

async function dismissAll() {
  for (const thread of await system.threads()) await system.dismiss(thread);
}

/** Called as the bundle loads, since a reply from a watch starts the app with no screen. */
export function startNotifications() {
  let presented = () => Promise.resolve();
  startBackground(() => presented());
  client.state.subscribe((state) => {
    if (state.status === 'signed-in') presented = presentNotices(state.session, system, isInFront);
    if (state.status === 'signed-out') void dismissAll();
  });
  system.onResponse(async (response) => {
    await launched();
    const { session } = client;
    if (session?.userId !== response.data.userId) return false;
    // Some systems show the button without a field to type in.
    if (response.action === 'open' || (response.action === 'reply' && !response.text)) openNotice(response.data.opens);
    else await storeAnswer(session, response);
    return true;
  });
}
