import type { MailedLink } from '@eme/protocol/features/account/credentials';
import { useCallback } from 'react';
import { useLoaded } from '@/components/use-loaded';
import { client } from '@/core/client';
import { lastServerAddress } from '../server-address';

export const useLinkAccount = (kind: MailedLink['kind'], code: string) =>
  useLoaded(useCallback(() => client.signedOut.describeLink(lastServerAddress(), { kind, code }), [kind, code]));
