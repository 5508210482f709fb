import {
  toJsonSchemaDefs,
  toJsonSchema,
  type ConversionConfig,
  type JsonSchema,
} from '@valibot/to-json-schema';
import type * as v from 'valibot';
import type { Endpoint, Resource } from './endpoint.ts';
import { ErrorResponse } from './errors.ts';
import { commonSchemas } from './schemas.ts';

type NamedSchemas = Record<string, v.GenericSchema>;

const conversionConfig: ConversionConfig = {
  target: 'draft-2020-12',
  typeMode: 'input',
  ignoreActions: ['check', 'trim', 'to_lower_case'],
  overrideRef: ({ referenceId }) => `#/components/schemas/${referenceId}`,
};

function convertSchema(schema: v.GenericSchema, definitions: NamedSchemas): JsonSchema {
  const jsonSchema = toJsonSchema(schema, { ...conversionConfig, definitions });
  return { ...jsonSchema, $defs: undefined, $schema: undefined };
}

function describeParameters(
  location: 'path' | 'query',
  schema: v.GenericSchema | undefined,
): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = convertSchema(schema, {});
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeOperation(endpoint: Endpoint, definitions: NamedSchemas): object {
  const describeContent = (schema: v.GenericSchema): object => ({
    'application/json': { schema: convertSchema(schema, definitions) },
  });
  return {
    operationId: endpoint.operationId,
    summary: endpoint.summary,
    security: endpoint.access === 'user' ? [{ accessToken: [] }] : [],
    parameters: [
      ...describeParameters('path', endpoint.params),
      ...describeParameters('query', endpoint.query),
    ],
    requestBody: endpoint.body && { required: true, content: describeContent(endpoint.body) },
    responses: {
      ...(endpoint.result
        ? { 200: { description: 'Success', content: describeContent(endpoint.result) } }
        : { 204: { description: 'Success' } }),
      default: { description: 'Error', content: describeContent(ErrorResponse) },
    },
  };
}

export function buildOpenApiDocument(resources: Resource[]): object {
  const definitions: NamedSchemas = { ErrorResponse, ...commonSchemas };
  for (const resource of resources) Object.assign(definitions, resource.schemas);

  const paths: Record<string, object> = {};
  for (const endpoint of resources.flatMap(resource => resource.endpoints)) {
    paths[endpoint.path] = {
      ...paths[endpoint.path],
      [endpoint.method]: describeOperation(endpoint, definitions),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Worthdial API', version: '1.1.0' },
    paths,
    components: {
      schemas: toJsonSchemaDefs(definitions, conversionConfig),
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    },
  };
}
