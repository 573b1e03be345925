import * as base64 from '@exodus/bytes/base64.js';
import { Decoder, Encoder } from '@msgpack/msgpack';
import { z } from 'zod';

export type Bytes = Uint8Array<ArrayBuffer>;
export type RandomBytes = (length: number) => Bytes;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const toUtf8 = (text: string) => encoder.encode(text);
export const fromUtf8 = (bytes: Uint8Array) => decoder.decode(bytes);
export const toBase64 = (bytes: Uint8Array) => base64.toBase64(bytes);
export const fromBase64 = (text: string) => base64.fromBase64(text);

const base64Length = (bytes: number) => Math.ceil(bytes / 3) * 4;
/** The spare bits before the padding must be zero. Bytes then have one spelling, and `fromBase64` takes no other. */
const base64Text = () =>
  z
    .string()
    .regex(/^[A-Za-z0-9+/]*(?:[AQgw]==|[AEIMQUYcgkosw048]=)?$/)
    .refine((text) => text.length % 4 === 0);

const paddingOf = (text: string) => Number(text.endsWith('=')) + Number(text.endsWith('=='));

export const base64Of = (bytes: number) =>
  base64Text()
    .length(base64Length(bytes))
    .refine((text) => paddingOf(text) === (3 - (bytes % 3)) % 3);
export const base64UpTo = (bytes: number) => base64Text().max(base64Length(bytes), 'too_large');

/** Whatever holds an envelope or a key travels as MessagePack, since JSON cannot hold bytes. */
export const PACKED_TYPE = 'application/vnd.msgpack';
const MAX_PACKED_DEPTH = 32;

const packer = new Encoder({ ignoreUndefined: true });
const unpacker = new Decoder({ maxDepth: MAX_PACKED_DEPTH });

export const pack = (value: unknown) => packer.encode(value);
export const unpack = (bytes: Uint8Array) => unpacker.decode(bytes);

export const bytesSchema = z.custom<Uint8Array>((value) => value instanceof Uint8Array).meta({ format: 'binary' });
export const bytesOf = (length: number) => bytesSchema.refine((bytes) => bytes.length === length);
