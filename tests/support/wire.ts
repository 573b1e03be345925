import { isDeepStrictEqual } from 'node:util';
import { pack, PACKED_TYPE, unpack } from '@eme/protocol/core/bytes';
import { ciphertextIn, commitmentIn, headerIn, writeBody } from '@eme/protocol/core/envelope/body';
import { packDelivery, packEnvelope } from '@eme/protocol/core/envelope/format';
import { readWrap, readWrapList } from '@eme/protocol/core/envelope/wraps';

// Tests see and change what travels with each envelope in it laid open: its header, and its wraps as objects.

const isBytes = (value) => ArrayBuffer.isView(value);

function mapObjects(value, change) {
  if (value === null || typeof value !== 'object' || isBytes(value)) return value;
  if (Array.isArray(value)) return value.map((each) => mapObjects(each, change));
  return (
    change(value) ?? Object.fromEntries(Object.entries(value).map(([key, each]) => [key, mapObjects(each, change)]))
  );
}

function laidOpen(value) {
  return mapObjects(value, (sealed) => {
    if (!isBytes(sealed.body)) return undefined;
    const wraps = sealed.wraps ? readWrapList(sealed.wraps) : { wrap: readWrap(sealed.wrap) };
    return { ...sealed, header: headerIn(sealed.body), ...wraps };
  });
}

/** A header that a test has changed is written into the body, which then fits none of its wraps. */
export const packedUp = (value) =>
  mapObjects(value, ({ header, wraps, skips, wrap, body, ...rest }) => {
    if (!header || !isBytes(body)) return undefined;
    const isChanged = !isDeepStrictEqual(asJson(header), asJson(headerIn(body)));
    if (isChanged) body = writeBody(header, commitmentIn(body), ciphertextIn(body));
    return { ...rest, ...(wraps ? packEnvelope({ header, body, wraps, skips }) : packDelivery({ body, wrap })) };
  });

const asJson = (value) => JSON.parse(JSON.stringify(value));

const holdsBytes = (value) =>
  isBytes(value) || (value && typeof value === 'object' && Object.values(value).some(holdsBytes));

export const readWire = (raw): any => (typeof raw === 'string' ? JSON.parse(raw) : laidOpen(unpack(raw)));

export const writeWire = (value) => (holdsBytes(value) ? pack(packedUp(value)) : JSON.stringify(value));

export const typeOfWire = (raw) => (typeof raw === 'string' ? 'application/json' : PACKED_TYPE);

/** As JSON with bytes in base64, to search or to parse. */
export const textOfWire = (raw): string =>
  typeof raw === 'string'
    ? raw
    : JSON.stringify(readWire(raw), function (key, value) {
        return isBytes(this[key]) ? Buffer.from(this[key]).toString('base64') : value;
      });

export const wireIn = async (response: Response) =>
  response.headers.get('content-type') === PACKED_TYPE ? new Uint8Array(await response.arrayBuffer()) : response.text();

/** Passes a reply on, with its content changed. */
export async function withReplyChanged(response: Response, change: (reply: any) => unknown) {
  const raw = await wireIn(response);
  const changed = await change(readWire(raw));
  return responseOf(changed, { isPacked: typeof raw !== 'string', status: response.status });
}

export const responseOf = (reply, { isPacked = true, status = 200 } = {}) =>
  isPacked
    ? new Response(pack(packedUp(reply)), { status, headers: { 'content-type': PACKED_TYPE } })
    : Response.json(reply, { status });
