/** Metro compiles this into a fetch of the script, whose modules do not run until they are imported. */
declare function __prefetchImport(path: string): void;

// One script, since Metro moves whatever two lazy scripts share into the first load.
export const loadSignedIn = () => import('./signed-in');

/** For when the sign-in screen is up, so that the script arrives while the user types. */
export function fetchAhead() {
  __prefetchImport('./signed-in');
}
