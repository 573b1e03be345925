import type { ServerFeature } from '../core/context';
import { accountFeature } from './account/routes';
import { archiveFeature } from './archive/routes';
import { blurbsFeature } from './blurbs/routes';
import { callsFeature } from './calls/routes';
import { chatFeature } from './chat/routes';
import { invitationsFeature } from './invitations/routes';
import { mailFeature } from './mail/routes';
import { mediaFeature } from './media/routes';
import { meetingsFeature } from './meetings/routes';
import { notificationsFeature } from './notifications/routes';
import { peopleFeature } from './people/routes';
import { trustFeature } from './trust/routes';

export const serverFeatures: ServerFeature[] = [
  accountFeature,
  peopleFeature,
  chatFeature,
  invitationsFeature,
  blurbsFeature,
  mailFeature,
  trustFeature,
  meetingsFeature,
  mediaFeature,
  callsFeature,
  notificationsFeature,
  archiveFeature,
];
