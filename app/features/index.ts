import type { AppFeature } from '@/core/feature';
import { accountFeature, settingsFeature } from './account/feature';
import { archiveFeature } from './archive/feature';
import { blurbsFeature } from './blurbs/feature';
import { callsFeature } from './calls/feature';
import { chatFeature } from './chat/feature';
import { invitationsFeature } from './invitations/feature';
import { mediaFeature } from './media/feature';
import { meetingsFeature } from './meetings/feature';
import { mailFeature } from './mail/feature';
import { notificationsFeature } from './notifications/feature';
import { peopleFeature } from './people/feature';
import { pollsFeature } from './polls/feature';
import { trustFeature } from './trust/feature';

// Settings comes last, so that it and Sign out end the menu.
export const appFeatures: AppFeature[] = [
  accountFeature,
  chatFeature,
  mailFeature,
  notificationsFeature,
  meetingsFeature,
  blurbsFeature,
  peopleFeature,
  trustFeature,
  archiveFeature,
  mediaFeature,
  pollsFeature,
  invitationsFeature,
  callsFeature,
  settingsFeature,
];
