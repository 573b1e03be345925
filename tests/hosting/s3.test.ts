import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { openBlobs } from '@eme/server/core/blobs/open';
import { readSettings } from '@eme/server/core/settings';
import { describe, expect, onTestFinished, test } from 'vitest';

/** Stands in for a store, to give the refusals that the real one in the cluster tests never does. */
async function storeThatAnswers(refusalFor: (method: string) => [status: number, code: string] | undefined) {
  const stored: Buffer[] = [];
  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    const [status, code] = refusalFor(request.method) ?? [200];
    if (request.method === 'PUT' && !code) stored.push(body);
    response.writeHead(status).end(code ? `<Error><Code>${code}</Code></Error>` : '');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const S3_ENDPOINT = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const settings = readSettings({ S3_ENDPOINT, S3_BUCKET: 'b', S3_ACCESS_KEY_ID: 'a', S3_SECRET_ACCESS_KEY: 's' });
  return { stored, open: () => openBlobs(settings) };
}

describe('an S3 store', () => {
  test('gets a stream again after it asked us to slow down', async () => {
    let refusals = 2;
    const store = await storeThatAnswers((method) =>
      method === 'PUT' && refusals-- > 0 ? [503, 'SlowDown'] : undefined,
    );
    const content = randomBytes(200_000);
    await (await store.open()).put('media/a', Readable.from([content.subarray(0, 999), content.subarray(999)]));
    expect(store.stored.map((body) => body.equals(content))).toEqual([true]);
  });

  test('is not blamed for a source that breaks off, and keeps nothing of it', async () => {
    const store = await storeThatAnswers(() => undefined);
    const source = new Readable({ read: () => source.destroy(new Error('The device left')) });
    await expect((await store.open()).put('media/a', source)).rejects.toThrow('The device left');
    expect(store.stored).toEqual([]);
  });

  test('may answer 404 for an object that is gone already, but not for the bucket', async () => {
    let code = 'NoSuchKey';
    const blobs = await (await storeThatAnswers((method) => (method === 'DELETE' ? [404, code] : undefined))).open();
    await expect(blobs.remove('media/a')).resolves.toBeUndefined();
    code = 'NoSuchBucket';
    await expect(blobs.remove('media/a')).rejects.toThrow('The S3 store cannot be reached');
  });

  test.each([
    [403, 'InvalidAccessKeyId', 'S3_ACCESS_KEY_ID'],
    [403, 'SignatureDoesNotMatch', 'S3_SECRET_ACCESS_KEY'],
    [400, 'AuthorizationHeaderMalformed', 'S3_REGION'],
    [301, 'PermanentRedirect', 'S3_REGION'],
    [404, 'NoSuchBucket', 'Create the bucket'],
  ])('that answers %i %s at the start has us name %s', async (status, code, advice) => {
    await expect((await storeThatAnswers(() => [status, code])).open()).rejects.toThrow(advice);
  });
});
