import type { World } from '../support/world';

const BYTES = 'application/octet-stream';

/** Puts each part of the input where the OpenAPI operation takes it. */
export async function send(url: string, route: string, operation: any, input: Record<string, any>, token?: string) {
  const [method, template] = route.split(' ');
  const path = template.replace(/{(\w+)}/g, (_whole, name) => input[name]);
  const [type] = Object.keys(operation.requestBody?.content ?? {});
  const isJson = type !== undefined && type !== BYTES;
  const response = await fetch(`${url}${path}${isJson ? '' : `?${new URLSearchParams(input)}`}`, {
    method,
    redirect: 'manual',
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...(type && { 'content-type': type }) },
    body: isJson ? JSON.stringify(input) : type && 'some bytes',
  });
  const text = await response.text();
  const reply = response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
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
