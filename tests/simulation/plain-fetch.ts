import { Agent, request, type IncomingMessage } from 'node:http';

const agent = new Agent({ keepAlive: true });

function responseOf({ statusCode: status, headers }: Pick<IncomingMessage, 'statusCode' | 'headers'>, bytes: Buffer) {
  const response = {
    status,
    ok: status < 300,
    headers: { get: (name: string) => headers[name] },
    clone: () => response,
    text: async () => bytes.toString(),
    json: async () => JSON.parse(bytes.toString()),
    arrayBuffer: async () => new Uint8Array(bytes).buffer,
    get body() {
      return new Response(new Uint8Array(bytes)).body;
    },
  };
  return response as unknown as Response;
}

export const jsonResponse = (reply: unknown, statusCode = 200) =>
  responseOf({ statusCode, headers: {} }, Buffer.from(JSON.stringify(reply)));

/** As much of `fetch` as the client uses, over real HTTP. Node's own spends a quarter of a simulation's time on its streams. */
export const plainFetch = (url: string, { method, headers, body, signal }: any = {}) =>
  new Promise((resolve, reject) => {
    const sending = request(url, { method, headers, signal, agent }, (reply) => {
      const pieces: Buffer[] = [];
      reply.on('data', (piece) => pieces.push(piece));
      reply.on('end', () => resolve(responseOf(reply, Buffer.concat(pieces))));
      reply.on('error', reject);
    });
    sending.on('error', reject).end(body);
  });
