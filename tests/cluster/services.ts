import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
// Turns off the SDK's notice about Node 20.
import '@eme/server/core/blobs/s3';
import { reservePort } from '../support/ports';
import { scratchDirectory, startProgram } from '../support/programs';
import { until } from '../support/until';

export async function startRedis() {
  const [port, directory] = [await reservePort(), scratchDirectory('redis')];
  const args = ['--bind', '127.0.0.1', '--port', `${port}`, '--save', '', '--dir', directory];
  return { ...(await startProgram('redis-server', args, { port, directory })), url: `redis://127.0.0.1:${port}` };
}

const credentials = { accessKeyId: 'tests', secretAccessKey: 'only for these tests' };

/** Gives the settings for a new bucket. */
export async function createBucket({ S3_ENDPOINT }: Record<string, string>) {
  const S3_BUCKET = randomUUID();
  const client = new S3({ endpoint: S3_ENDPOINT, region: 'us-east-1', credentials, forcePathStyle: true });
  await client.createBucket({ Bucket: S3_BUCKET });
  const { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY } = credentials;
  return { S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY };
}

/** SeaweedFS, which checks each request's signature. */
export async function startS3() {
  const [port, directory] = [await reservePort(), scratchDirectory('s3')];
  const keys = { accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey };
  const config = join(directory, 's3.json');
  writeFileSync(config, JSON.stringify({ identities: [{ name: 'tests', credentials: [keys], actions: ['Admin'] }] }));
  const args = ['server', '-s3', '-ip=127.0.0.1', `-dir=${directory}`, `-s3.config=${config}`, `-s3.port=${port}`];
  args.push('-master.peers=none', '-master.volumeSizeLimitMB=64', '-volume.max=500', '-volume.minFreeSpace=0');
  args.push('-s3.port.iceberg=0', `-s3.localSocket=${directory}/s3`, `-filer.localSocket=${directory}/filer`);
  for (const part of ['master', 'volume', 'filer']) args.push(`-${part}.port=${await reservePort()}`);
  for (const part of ['master', 'volume', 'filer', 's3']) args.push(`-${part}.port.grpc=${await reservePort()}`);
  const running = await startProgram('weed', args, { port, directory, cwd: directory });
  const settings = { S3_ENDPOINT: `http://127.0.0.1:${port}` };
  await until(() => createBucket(settings).catch(() => false));
  return { settings, stop: () => running.stop('SIGKILL') };
}
