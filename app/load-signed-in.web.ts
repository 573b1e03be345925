/** Metro compiles this into a fetch of the script, whose modules do not run until they are imported. */
declare function __prefetchImport(path: string): void;

// One script, since Metro moves whatever two lazy scripts share into the first load.
export const loadSignedIn = () => import('./signed-in');

/** The first script has arrived by now, so this one has the line to itself while the user types. */
export function fetchAhead() {
  __prefetchImport('./signed-in');
}
