import { Platform } from 'react-native';
import { z } from 'zod';
import { host } from '@/core/platform/host';
import { usePreferences } from '@/core/preferences';

/** Android allows plain HTTP only in a development build, and otherwise fails as if the server were down. */
const refusesPlainHttp = () => Platform.OS === 'android' && !__DEV__;

/** Takes what people type: any case, a trailing slash, or no scheme, which means HTTPS. */
export const serverAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .overwrite((address) => (address.includes('://') ? address : `https://${address}`).replace(/\/+$/, ''))
  .regex(/^https?:\/\/[^\s/?#@]+$/, 'server_format')
  .refine((address) => !(refusesPlainHttp() && address.startsWith('http:')), 'server_plain');

export const lastServerAddress = () => host.fixedServerUrl ?? usePreferences.getState().serverUrl;
