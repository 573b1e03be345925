import { randomBytes } from 'node:crypto';
import { randomId } from '@eme/protocol/core/ids';

export const newId = () => randomId(randomBytes);
export const newToken = () => randomBytes(32).toString('base64url');
