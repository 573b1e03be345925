import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Context } from '../../core/context';
import { stopAwayMail } from './away-choice';
import { AWAY_TEXTS } from './away-texts';

export const stopPathOf = (stopCode: string) => `/away-mail/stop/${stopCode}`;
const SCRIPT_PATH = '/away-mail/stop.js';

function sendPage(reply: FastifyReply, language: keyof typeof AWAY_TEXTS, body: string) {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${AWAY_TEXTS[language].stop}</title>
<link rel="icon" href="/icon.svg">
<main style="font: 1.1rem/1.5 system-ui; max-width: 30rem; margin: 20vh auto; padding: 1rem">${body}</main>
</html>
`);
}

/**
 * Only a POST stops the mails, because mail filters fetch the links that they find. A mail app's Unsubscribe button
 * posts by itself (RFC 8058), and the page that the link opens posts as it loads, so either takes one click.
 */
export function serveStopPage(context: Context, app: FastifyInstance) {
  app.addContentTypeParser('*', (_request, _payload, done) => done(null));
  app.get(SCRIPT_PATH, (_request, reply) => reply.type('text/javascript').send('document.forms[0].submit();'));
  app.route<{ Params: { code: string } }>({
    method: ['GET', 'POST'],
    url: stopPathOf(':code(^[\\w-]+$)'),
    async handler({ params, method, ip }, reply) {
      await context.limits.spend('visit', ip);
      const row = await context.db
        .selectFrom('awayMails')
        .select(['userId', 'language'])
        .where('stopCode', '=', params.code)
        .executeTakeFirst();
      if (!row) return sendPage(reply.status(404), 'en', AWAY_TEXTS.en.unknown);

      const texts = AWAY_TEXTS[row.language];
      const form = `<form method="post"><button>${texts.stop}</button></form><script src="${SCRIPT_PATH}"></script>`;
      if (method !== 'POST') return sendPage(reply, row.language, form);
      await stopAwayMail(context, row.userId);
      return sendPage(reply, row.language, texts.stopped);
    },
  });
}
