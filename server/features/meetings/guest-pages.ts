import { isRefusal } from '@eme/protocol/core/errors';
import type { GuestView } from '@eme/protocol/features/meetings/guest-api';
import { bookingPathOf, GUEST_PAGE_PATH } from '@eme/protocol/features/meetings/limits';
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Context } from '../../core/context';
import { firstFreeSlot } from './availability';
import { pageAtSlug } from './pages';
import { isoOf } from './queries';

/** The script draws the page, since only the browser knows the guest's time zone and holds the link's secret. */
function sendPage(reply: FastifyReply, title: string, view: GuestView) {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)}</title>
<link rel="icon" href="/icon.svg">
<link rel="stylesheet" href="/guest/page.css">
<script type="module" src="/guest/page.js"></script>
</head>
<body data-view="${escapeHtml(JSON.stringify(view))}">
<noscript>This page needs JavaScript to show times in your time zone.</noscript>
</body>
</html>
`);
}

export function serveGuestPages({ db, now, limits }: Context, app: FastifyInstance) {
  app.get<{ Params: { slug: string } }>(bookingPathOf(':slug'), async (request, reply) => {
    try {
      await limits.spend('visit', request.ip);
      const page = await pageAtSlug(db, request.params.slug);
      const first = await firstFreeSlot(db, page, now());
      const { slug, ownerName, ownerHandle, durationMin } = page;
      const shown = { slug, ownerName, ownerHandle, durationMin, firstStart: first ? isoOf(first.start) : null };
      return await sendPage(reply, `Book a meeting with ${ownerName}`, { type: 'booking', page: shown, now: now() });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { status, title, code } = error.problem;
      return sendPage(reply.status(status), title, { type: 'refused', code });
    }
  });
  app.get(GUEST_PAGE_PATH, (_request, reply) => sendPage(reply, 'Your meeting', { type: 'meeting' }));
}
