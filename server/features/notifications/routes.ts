import { MINUTE } from '@eme/protocol/core/time';
import {
  getAwayMailEndpoint,
  setAwayMutesEndpoint,
  startAwayMailEndpoint,
  stopAwayMailEndpoint,
} from '@eme/protocol/features/notifications/away-mail';
import type { ServerFeature } from '../../core/context';
import { publicUrlOf } from '../../core/own-url';
import { awayMailOf, setAwayMutes, startAwayMail, stopAwayMail } from './away-choice';
import { mailThoseAway } from './away-mail';
import { serveStopPage } from './stop-page';
import { notificationsMigrations } from './tables';

export const notificationsFeature: ServerFeature = {
  migrations: notificationsMigrations,
  async register(context, { router }) {
    router.on(getAwayMailEndpoint, (_input, { userId }) => awayMailOf(context, userId));
    router.on(startAwayMailEndpoint, ({ language, mutes }, { userId }) =>
      startAwayMail(context, userId, language, mutes),
    );
    router.on(stopAwayMailEndpoint, (_input, { userId }) => stopAwayMail(context, userId));
    router.on(setAwayMutesEndpoint, ({ mutes }, { userId }) => setAwayMutes(context, userId, mutes));
    // The page has a scope of its own, so that no other route accepts a posted form.
    await router.app.register((scope) => Promise.resolve(serveStopPage(context, scope)));

    context.jobs.every(MINUTE, 'mail those who are away', () =>
      mailThoseAway(context, publicUrlOf(context.settings, router.app.server)),
    );
  },
};
