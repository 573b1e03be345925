import { afterModals, closeLayers } from '@/components/modal-host';
import { showOverHome } from '@/core/navigation/navigator';
import type { Opening } from '@/core/notice-wording';
import { openSheet, readBlurbOf } from '@/features/blurbs';
import { makeCallSmall } from '@/features/calls';
import { openChat } from '@/features/chat';
import { openMeetings } from '@/features/meetings';

export function openNotice(opening: Opening) {
  makeCallSmall();
  closeLayers();
  // Once they have gone, since a layer can hold its screen open.
  afterModals(() => show(opening));
}

function show(opening: Opening) {
  switch (opening.screen) {
    case 'chat':
      return openChat(opening.id);
    case 'mail':
      return showOverHome(`mail/${opening.id}`, 'MailDetail', { mailId: opening.id });
    case 'requests':
      return showOverHome('requests', 'Requests');
    case 'devices':
      return showOverHome('devices', 'Devices');
    case 'meetings':
      return openMeetings();
    case 'blurb':
      return readBlurbOf(opening.id, opening.blurbId);
    case 'own-blurb':
      return openSheet({ type: 'own', blurbId: opening.blurbId });
  }
}
