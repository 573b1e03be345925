declare namespace NodeJS {
  /** Expo writes these into the bundle when it is built. */
  interface ProcessEnv {
    EXPO_PUBLIC_SERVER_URL?: string;
  }
}
