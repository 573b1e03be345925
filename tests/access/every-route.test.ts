import { expect, onTestFinished, test } from 'vitest';
import { rowsThatHold } from '../support/rows';
import { createScene } from './scene';
import { operationsOf, send } from './send';
import { triesIn } from './table';

test("every route refuses a caller with no token, and gives a stranger nothing of another person's", async () => {
  const scene = await createScene(onTestFinished);
  const { world, tokens, secrets } = scene;
  const tries = triesIn(scene);
  const operations = await operationsOf(world);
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
