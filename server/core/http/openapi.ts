import { PACKED_TYPE } from '@eme/protocol/core/bytes';
import { hasBody, pathParametersOf, type Endpoint } from '@eme/protocol/core/contract';
import { problemSchema } from '@eme/protocol/core/errors';
import { z } from 'zod';
import packageJson from '../../package.json' with { type: 'json' };

const jsonSchemaOf = (schema: z.ZodType) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

const BYTES = { 'application/octet-stream': {} };

function operationOf(endpoint: Endpoint) {
  const inPath = pathParametersOf(endpoint);
  const fields = Object.entries<z.ZodType>(endpoint.input.shape);
  const parameters = fields.filter(([name]) => inPath.includes(name) || !hasBody(endpoint));
  const body = z.object(Object.fromEntries(fields.filter((field) => !parameters.includes(field))));
  const contentOf = (side: Endpoint['raw'], schema: z.ZodType) =>
    endpoint.raw === side
      ? BYTES
      : { [endpoint.packed === side ? PACKED_TYPE : 'application/json']: { schema: jsonSchemaOf(schema) } };
  return {
    summary: endpoint.summary,
    security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
    parameters: parameters.map(([name, schema]) => ({
      name,
      in: inPath.includes(name) ? 'path' : 'query',
      required: !schema.safeParse(undefined).success,
      schema: jsonSchemaOf(schema),
    })),
    requestBody: hasBody(endpoint) || endpoint.raw === 'request' ? { content: contentOf('request', body) } : undefined,
    responses: {
      [endpoint.status ?? 200]: {
        description: 'Success',
        content: contentOf('reply', endpoint.reply),
      },
      default: {
        description: 'A problem document (RFC 9457)',
        content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
      },
    },
  };
}

export function openApiOf(endpoints: Endpoint[]) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const endpoint of endpoints) {
    const path = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    path[endpoint.method.toLowerCase()] = operationOf(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Encrypted Messaging Email', version: packageJson.version },
    paths,
    components: {
      schemas: { Problem: jsonSchemaOf(problemSchema) },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
