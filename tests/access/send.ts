import { pack, PACKED_TYPE } from '@eme/protocol/core/bytes';
import { readWire, textOfWire, wireIn } from '../support/wire';
import type { World } from '../support/world';

const BYTES = 'application/octet-stream';

/** Puts each part of the input where the OpenAPI operation takes it. */
export async function send(url: string, route: string, operation: any, input: Record<string, any>, token?: string) {
  const [method, template] = route.split(' ');
  const path = template.replace(/{(\w+)}/g, (_whole, name) => input[name]);
  const [type] = Object.keys(operation.requestBody?.content ?? {});
  const hasBody = type !== undefined && type !== BYTES;
  const response = await fetch(`${url}${path}${hasBody ? '' : `?${new URLSearchParams(input)}`}`, {
    method,
    redirect: 'manual',
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...(type && { 'content-type': type }) },
    body: hasBody ? (type === PACKED_TYPE ? pack : JSON.stringify)(input) : type && 'some bytes',
  });
  const raw = await wireIn(response);
  const text = textOfWire(raw);
  const reply = /json|msgpack/.test(response.headers.get('content-type')) ? readWire(raw) : undefined;
  return { text, reply, got: (response.status >= 400 && reply?.code) || response.status };
}

/** Each route's OpenAPI operation, by method and path. */
export async function operationsOf(world: World) {
  const { paths } = (await world.request('GET', '/openapi.json')).body;
  return Object.fromEntries(
    Object.entries<object>(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
    ),
  );
}
