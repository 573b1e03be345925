import type { z } from 'zod';

/** Who may call: anyone, any holder of an access token, or one whose session has a registered device. */
export type Access = 'public' | 'user' | 'device';

/** An HTTP route. `input` is one object: its path parameters, and the rest as query (GET, DELETE) or JSON body. */
export interface Endpoint<
  Input extends z.ZodObject = z.ZodObject,
  Reply extends z.ZodType = z.ZodType,
  Who extends Access = Access,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Who;
  input: Input;
  reply: Reply;
  /** Which side carries bytes in place of JSON. */
  raw?: 'request' | 'reply';
  /** Which side is MessagePack in place of JSON. A refusal is always JSON. */
  packed?: 'request' | 'reply';
  /** 200 unless given. */
  status?: number;
  /** 1 MiB unless given. */
  maxBodyBytes?: number;
}

/** A request over the socket, answered by a `reply` frame. */
export interface Command<Input extends z.ZodType = z.ZodType, Reply extends z.ZodType = z.ZodType> {
  type: string;
  input: Input;
  reply: Reply;
  /** The request is a binary frame of MessagePack. */
  isPacked?: boolean;
}

/** Something that the server tells a device, either as a log entry or in passing. */
export interface ServerEvent<Data extends z.ZodType = z.ZodType> {
  type: string;
  data: Data;
}

export const defineEndpoint = <Input extends z.ZodObject, Reply extends z.ZodType, Who extends Access>(
  endpoint: Endpoint<Input, Reply, Who>,
) => endpoint;

export const defineCommand = <Input extends z.ZodType, Reply extends z.ZodType>(command: Command<Input, Reply>) =>
  command;

export const defineEvent = <Data extends z.ZodType>(type: string, data: Data): ServerEvent<Data> => ({ type, data });

export const pathParametersOf = (endpoint: Endpoint) =>
  endpoint.path
    .split('/')
    .filter((segment) => segment.startsWith(':'))
    .map((segment) => segment.slice(1));

/** Whether the input travels as a JSON body. Otherwise it is in the query, as it must be when the body is a file. */
export const hasBody = ({ method, raw }: Endpoint) => method !== 'GET' && method !== 'DELETE' && raw !== 'request';
