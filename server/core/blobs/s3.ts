import { Readable } from 'node:stream';
import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { SECOND } from '@eme/protocol/core/time';
import { StartupError, type ServerSettings } from '../settings';
import { Outage } from '../trouble';
import { withoutClosing, type BlobStore } from './store';

// Its notice is about later versions of itself, and the one that we ship supports Node 20.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

const asOutage = (cause: unknown): never => {
  throw new Outage('The S3 store', cause);
};

export class S3Blobs implements BlobStore {
  private constructor(
    private readonly client: S3,
    private readonly Bucket: string,
  ) {}

  static async open(bucket: string, settings: ServerSettings) {
    const { S3_ENDPOINT: endpoint, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
    if (!accessKeyId || !secretAccessKey)
      throw new StartupError('S3_BUCKET needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
    const client = new S3({
      endpoint,
      region: settings.S3_REGION,
      credentials: { accessKeyId, secretAccessKey },
      forcePathStyle: endpoint !== undefined,
      // Not every compatible store knows the newer checksums.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      // Failures reach our own log. Without this the SDK also writes them to the console.
      logger: { debug() {}, info() {}, warn() {}, error() {} },
      requestHandler: {
        connectionTimeout: 5 * SECOND,
        socketTimeout: 60 * SECOND,
        // A transfer holds its socket for as long as the device takes, so slow ones must not make others queue.
        httpAgent: { maxSockets: Infinity },
        httpsAgent: { maxSockets: Infinity },
      },
    });
    await client.headBucket({ Bucket: bucket }).catch((error: Error & { code?: string }) => {
      throw new StartupError(
        `S3_BUCKET ${bucket} cannot be used (${error.code ?? error.name}). Check the S3 settings.`,
      );
    });
    return new S3Blobs(client, bucket);
  }

  async put(Key: string, content: Uint8Array | Readable, ContentLength?: number) {
    const abort = new AbortController();
    const Body =
      content instanceof Readable
        ? Readable.from(withoutClosing(content), { objectMode: false }).on('error', (error) => abort.abort(error))
        : content;
    await this.client
      .putObject({ Bucket: this.Bucket, Key, Body, ContentLength }, { abortSignal: abort.signal })
      .catch((error: unknown) => {
        // The source broke off, which is no fault of the store.
        abort.signal.throwIfAborted();
        if (Body instanceof Readable) Body.destroy();
        asOutage(error);
      });
  }

  get(Key: string) {
    return this.client.getObject({ Bucket: this.Bucket, Key }).then(
      ({ Body }) => Body as Readable,
      (error: unknown) => (error instanceof NoSuchKey ? undefined : asOutage(error)),
    );
  }

  async remove(Key: string) {
    await this.client.deleteObject({ Bucket: this.Bucket, Key }).catch(asOutage);
  }

  async *list() {
    for await (const { Contents = [] } of paginateListObjectsV2({ client: this.client }, { Bucket: this.Bucket })) {
      for (const { Key, Size } of Contents) yield { key: Key as string, bytes: Size as number };
    }
  }
}
