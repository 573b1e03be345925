import type { SettingKey } from '@eme/client/core/setting-keys';
import type { StoredValue } from '@eme/client/core/store/stored-value';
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

/** A private setting, which follows the user to their other devices. */
export function useSetting<Value>(key: SettingKey<Value>) {
  const { settings } = useSession();
  return useStore(settings.values, () => settings.get(key));
}

export const useStoredValue = <Value>(value: StoredValue<Value>) => useStore(value.rows, value.select);
