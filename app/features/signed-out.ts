// What a browser loads first. Nothing that these import should need a session, a list or a sheet.
import type { AppFeature } from '@/core/feature';
import { accountSignedOut } from './account/signed-out';
import './blurbs/linked-text';
import { invitationsSignedOut } from './invitations/signed-out';
import { trustSignedOut } from './trust/signed-out';

export const signedOutFeatures: AppFeature[] = [accountSignedOut, trustSignedOut, invitationsSignedOut];
