import { expect, test } from 'vitest';
import { rowsThatHold } from '../support/rows';
import { createScene } from './scene';
import { triesIn } from './table';

const BYTES = 'application/octet-stream';

/** Puts each part of the input where the OpenAPI operation takes it. */
async function send(url: string, route: string, operation: any, input: Record<string, any>, token?: string) {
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

test("every route refuses a caller with no token, and gives a stranger nothing of another person's", async () => {
  const scene = await createScene();
  const { world, tokens, secrets } = scene;
  const tries = triesIn(scene);
  const { paths } = (await world.request('GET', '/openapi.json')).body;
  const operations = Object.fromEntries(
    Object.entries<object>(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
    ),
  );
  expect(Object.keys(tries).sort(), 'Each route needs a row in tests/access/table.ts').toEqual(
    Object.keys(operations).sort(),
  );

  const adasRows = () => rowsThatHold(world, [scene.ada.id, ...secrets]);
  const before = await adasRows();
  for (const [route, each] of Object.entries(tries)) {
    for (const { input, gets, reply, isPublic = false } of [each].flat()) {
      const ask = (token?: string) => send(world.url, route, operations[route], input, token);
      const [unsigned, byEve] = [await ask(), await ask(tokens.eve)];
      expect.soft(operations[route].security.length === 0, `${route} is public`).toBe(isPublic);
      expect.soft(unsigned.got, `${route} with no token`).toBe(isPublic ? gets : 'unauthorized');
      expect.soft(byEve.got, `${route} by a stranger: ${byEve.text.slice(0, 300)}`).toBe(gets);
      if (reply) expect.soft(byEve.reply, route).toMatchObject(reply);
      const shown = secrets.filter((secret) => (unsigned.text + byEve.text).includes(secret));
      expect.soft(shown, `${route} shows`).toEqual([]);
    }
    expect(await adasRows(), `${route} changes`).toEqual(before);
  }
});
