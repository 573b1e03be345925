import { z } from 'zod';
import { host } from '@/core/platform/host';
import { usePreferences } from '@/core/preferences';

/** Takes what people type: any case, a trailing slash, or no scheme, which means HTTPS. */
export const serverAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .overwrite((address) => (address.includes('://') ? address : `https://${address}`).replace(/\/+$/, ''))
  .regex(/^https?:\/\/[^\s/?#@]+$/, 'server_format');

export const lastServerAddress = () => host.fixedServerUrl ?? usePreferences.getState().serverUrl;
