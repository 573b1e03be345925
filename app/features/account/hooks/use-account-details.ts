import { useStore } from 'zustand';
import { useLoaded } from '@/components/use-loaded';
import { useSession } from '@/core/session';

/** Asks the server, and then follows the changes that this device makes. */
export function useAccountDetails() {
  const { account } = useSession();
  const { problem, reload } = useLoaded(account.details);
  return { details: useStore(account.known), problem, reload };
}
