// A phone runs it as the bundle loads, since the system can start the app for a task that a feature defines.
import * as signedIn from './signed-in';

export const loadSignedIn = () => Promise.resolve(signedIn);

export const fetchAhead = (): void => undefined;
