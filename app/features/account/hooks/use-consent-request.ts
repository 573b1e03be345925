import { useCallback } from 'react';
import { useLoaded } from '@/components/use-loaded';
import { client } from '@/core/client';
import { lastServerAddress } from '../server-address';

export const useConsentRequest = (consentId: string) =>
  useLoaded(useCallback(() => client.signedOut.consentRequest(lastServerAddress(), consentId), [consentId]));
