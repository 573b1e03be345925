import { closeLayers } from '@/components/ModalLayer';
import { showOverHome } from '@/core/navigation/navigator';
import { openSheet, readBlurbOf } from '@/features/blurbs/open-sheet';
import { openChat } from '@/features/chat/open-chat';
import { openMeetings } from '@/features/meetings/feature';
import type { Opening } from './system-types';

export function openNotice(opening: Opening) {
  closeLayers();
  // Once they have gone, since a layer can hold its screen open.
  setTimeout(() => show(opening));
}

function show(opening: Opening) {
  switch (opening.screen) {
    case 'chat':
      return openChat(opening.id);
    case 'mail':
      return showOverHome(`mail/${opening.id}`, 'MailDetail', { mailId: opening.id });
    case 'requests':
      return showOverHome('requests', 'Requests');
    case 'meetings':
      return openMeetings();
    case 'blurb':
      return readBlurbOf(opening.id);
    case 'own-blurb':
      return openSheet({ type: 'own' });
  }
}
