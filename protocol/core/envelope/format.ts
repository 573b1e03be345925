import { z } from 'zod';
import { bytesSchema } from '../bytes';
import { ciphertextIn, headerIn, routingIn } from './body';
import { ENVELOPE_VERSION, type EnvelopeHeader } from './header';
import {
  LISTED_WRAP_BYTES,
  readWrap,
  readWrapList,
  TAG_BYTES,
  writeWrap,
  writeWrapList,
  type Listed,
  type Skip,
  type Wrap,
} from './wraps';

/** `header` is what the bytes of `body` say. */
export interface SealedBody<Header = EnvelopeHeader> {
  header: Header;
  body: Uint8Array;
}

/** An envelope as its sender hands it to the server. */
export interface Envelope<Header = EnvelopeHeader> extends SealedBody<Header> {
  wraps: Listed<Wrap>[];
  skips: Listed<Skip>[];
}

/** An envelope as one device receives it: with its own wrap, or the reason that it has none. */
export interface Delivery extends SealedBody {
  wrap: Wrap | Skip;
}

export const packEnvelope = ({ body, wraps, skips }: Envelope) => ({
  body,
  wraps: writeWrapList([...wraps, ...skips]),
});

export const packDelivery = ({ body, wrap }: Omit<Delivery, 'header'>) => ({ body, wrap: writeWrap(wrap) });

/** For a transform whose reader throws on bad bytes. */
const orMalformed =
  <Packed, Read>(read: (packed: Packed) => Read) =>
  (packed: Packed, context: z.RefinementCtx) => {
    try {
      return read(packed);
    } catch {
      context.addIssue({ code: 'custom', message: 'malformed' });
      return z.NEVER;
    }
  };

const envelopeSchemaWith =
  <Header>(readHeader: (body: Uint8Array) => Header) =>
  <Beside extends z.ZodRawShape = Record<never, never>>(
    limits: { contentBytes: number; devices: number },
    beside = {} as Beside,
  ) =>
    z
      .object({
        ...beside,
        body: bytesSchema.refine((body) => body[0] === ENVELOPE_VERSION, 'unknown_version'),
        wraps: bytesSchema.refine(({ length }) => length <= limits.devices * LISTED_WRAP_BYTES, 'too_large'),
      })
      .transform(
        orMalformed((packed) => {
          const { body, wraps } = packed as ReturnType<typeof packEnvelope>;
          const read = Object.assign(packed, readWrapList(wraps), { header: readHeader(body) });
          return read as unknown as Envelope<Header> & z.output<z.ZodObject<Beside>>;
        }),
      )
      .refine(({ body }) => ciphertextIn(body).length <= limits.contentBytes + TAG_BYTES, 'too_large');

/** Reads what `packEnvelope` gives, and any fields `beside` it. Only the present version can be sent. */
export const envelopeSchema = envelopeSchemaWith(headerIn);

/** The same, for an envelope that the server only stores and passes on. */
export const routedEnvelopeSchema = envelopeSchemaWith(routingIn);

/** Reads what `packDelivery` gives. `inPlace` marks a deletion that the server serves where its message stood. */
export const deliverySchema = z
  .object({ body: bytesSchema, wrap: bytesSchema, inPlace: z.boolean().optional() })
  .transform(
    orMalformed(({ body, wrap, inPlace }): Delivery & { inPlace?: boolean } => ({
      header: headerIn(body),
      body,
      wrap: readWrap(wrap),
      inPlace,
    })),
  );
