import type { Server } from 'node:http';
import type { Context } from '../../core/context';
import { publicUrlOf } from '../../core/own-url';
import { readAccountSettings } from './settings';

/** The shared context, with this feature's settings. */
export const accountContextOf = (context: Context, server?: Server) => ({
  ...context,
  ...readAccountSettings(context.environment),
  publicUrl: () => publicUrlOf(context.settings, server),
});

export type AccountContext = ReturnType<typeof accountContextOf>;
