import { Readable } from 'node:stream';
import { NoSuchKey, paginateListObjectsV2, S3, type S3ServiceException } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { SECOND } from '@eme/protocol/core/time';
import { StartupError, type ServerSettings } from '../settings';
import { Outage } from '../trouble';
import { withoutClosing, type BlobStore } from './store';

// Its notice is about later versions of itself, and the one that we ship supports Node 20.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

const asOutage = (cause: unknown): never => {
  throw new Outage('The S3 store', cause);
};

const WRONG_REGION = "Set S3_REGION to the bucket's region.";
/** By the store's name for the error. */
const ADVICE: Record<string, string> = {
  InvalidAccessKeyId: 'The store does not know S3_ACCESS_KEY_ID.',
  SignatureDoesNotMatch: 'S3_SECRET_ACCESS_KEY is not the secret of that key, or S3_REGION is wrong.',
  AuthorizationHeaderMalformed: WRONG_REGION,
  PermanentRedirect: WRONG_REGION,
  IllegalLocationConstraintException: WRONG_REGION,
  InvalidRegion: WRONG_REGION,
  NoSuchBucket: 'Create the bucket, or check its name.',
  AccessDenied: 'Let the key get, put, delete and list objects in it.',
  RequestTimeTooSkewed: "Set this machine's clock.",
};

type StoreError = Error & Partial<S3ServiceException> & { code?: string };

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
    // The answer to HEAD has no body, so it would not say what is wrong.
    await client.listObjectsV2({ Bucket: bucket, MaxKeys: 1 }).catch(({ code, name, $metadata }: StoreError) => {
      const reason = [$metadata?.httpStatusCode, code ?? name].filter(Boolean).join(' ');
      throw new StartupError(`S3_BUCKET ${bucket} cannot be used (${reason}). ${ADVICE[name] ?? 'Check S3_ENDPOINT.'}`);
    });
    return new S3Blobs(client, bucket);
  }

  /** A stream is sent in parts of 5 MB that are held in memory, since the SDK cannot send a stream a second time. */
  async put(Key: string, content: Uint8Array | Readable) {
    let sourceError: Error | undefined;
    const Body =
      content instanceof Readable
        ? Readable.from(withoutClosing(content), { objectMode: false }).on('error', (error) => (sourceError ??= error))
        : content;
    const upload = new Upload({ client: this.client, params: { Bucket: this.Bucket, Key, Body }, queueSize: 1 });
    await upload.done().catch((error: unknown) => {
      if (Body instanceof Readable) Body.destroy();
      // The source broke off, which is no fault of the store.
      if (error === sourceError) throw error;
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
    await this.client.deleteObject({ Bucket: this.Bucket, Key }).catch((error: StoreError) => {
      // Amazon answers 204 for an object that is gone already, and Google 404.
      if (error.$metadata?.httpStatusCode !== 404 || error.name === 'NoSuchBucket') asOutage(error);
    });
  }

  async *list() {
    for await (const { Contents = [] } of paginateListObjectsV2({ client: this.client }, { Bucket: this.Bucket })) {
      for (const { Key, Size } of Contents) yield { key: Key as string, bytes: Size as number };
    }
  }
}
