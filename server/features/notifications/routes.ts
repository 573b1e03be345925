import { MINUTE } from '@eme/protocol/core/time';
import {
  getAwayMailEndpoint,
  setAwayMutesEndpoint,
  startAwayMailEndpoint,
  stopAwayMailEndpoint,
} from '@eme/protocol/features/notifications/away-mail';
import type { ServerFeature } from '../../core/context';
import { publicUrlOf } from '../../core/own-url';
import { requireListed } from '../../core/sessions';
import { awayMailOf, setAwayMutes, startAwayMail, stopAwayMail } from './away-choice';
import { mailThoseAway } from './away-mail';
import { serveStopPage } from './stop-page';
import { notificationsMigrations } from './tables';

export const notificationsFeature: ServerFeature = {
  migrations: notificationsMigrations,
  async register(context, { router }) {
    router.on(getAwayMailEndpoint, (_input, { userId }) => awayMailOf(context, userId));
    router.on(startAwayMailEndpoint, async ({ language, mutes }, caller) => {
      await requireListed(context.db, caller);
      return startAwayMail(context, caller.userId, language, mutes);
    });
    router.on(stopAwayMailEndpoint, async (_input, caller) => {
      await requireListed(context.db, caller);
      return stopAwayMail(context, caller.userId);
    });
    router.on(setAwayMutesEndpoint, async ({ mutes }, caller) => {
      await requireListed(context.db, caller);
      return setAwayMutes(context, caller.userId, mutes);
    });
    // The page has a scope of its own, so that no other route accepts a posted form.
    await router.app.register((scope) => Promise.resolve(serveStopPage(context, scope)));

    context.jobs.every(MINUTE, 'mail those who are away', () =>
      mailThoseAway(context, publicUrlOf(context.settings, router.app.server)),
    );
  },
};
