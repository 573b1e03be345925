/** Android's foreground service. Whether it runs is the `staysConnected` preference. */
export interface ConnectionService {
  /** Whether Android may cut the connection of a sleeping phone, and refuse to start the service again. */
  isBatteryLimited(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}

/** Called as the bundle loads. `presented` resolves once the system's list shows all that there is to show. */
export type StartBackground = (presented: () => Promise<void>) => void;
