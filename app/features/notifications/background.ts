// A browser does nothing for an app that is closed. Each phone has its own version of this module.
import type { ConnectionService, StartBackground } from './background-types';

export const startBackground: StartBackground = () => undefined;

export const stayConnected = undefined as ConnectionService | undefined;
