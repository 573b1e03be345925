import type { Table } from '@eme/client/core/store/table';
import type { Session } from '@eme/client/session';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen needs a signed-in session');
  return session;
}

/** Redraws only when this one row changes. */
export const useTableRow = <Row>(table: Table<Row>, id: string | undefined) =>
  useStore(table.rows, (rows) => (id === undefined ? undefined : rows.get(id)));
