// What a guest's browser runs: the booking page and the private link. It imports no library, so it loads at once.
import type { GuestView } from '@eme/protocol/features/meetings/guest-api';
import { showBookingPage } from './booking';
import { openPrivateLink } from './meeting';
import { showRefusal } from './refusal';
import { locale } from './texts';

document.documentElement.lang = locale;
// Another private link differs only in its fragment, and so would not load a page.
addEventListener('hashchange', () => location.reload());
// The booking page becomes the confirmation without loading, so Back and Forward can cross from one to the other.
const loadedPath = location.pathname;
addEventListener('popstate', () => location.pathname !== loadedPath && location.reload());

const view = JSON.parse(document.body.dataset.view as string) as GuestView;
if (view.type === 'booking') showBookingPage(view.page, view.now);
else if (view.type === 'meeting') void openPrivateLink();
else showRefusal(view.code);
